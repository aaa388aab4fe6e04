import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 9_000_000;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) {
    throw new Error(`${directory} contains no Hermes bundle`);
  }
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter((source) => /^\/?dev\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, no development code`);
}
