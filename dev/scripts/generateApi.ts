import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SCHEMA_PATH = 'server/openapi.json';
const UNUSED_TAGS = ['integration', 'health'];
const COMMON_OPTIONS = { apiFile: './src/api/baseApi.ts', apiImport: 'baseApi', useUnknown: true };

function generateRoutes(): Promise<unknown> {
  return generateEndpoints({
    ...COMMON_OPTIONS,
    schemaFile: SCHEMA_PATH,
    outputFile: './src/api/generated.ts',
    exportName: 'api',
    hooks: true,
    // A mutation invalidates the queries that share its OpenAPI tag.
    tag: true,
    filterEndpoints: (_name, { operation }) =>
      !operation.tags?.some((tag) => UNUSED_TAGS.includes(tag)),
  });
}

/** The generator skips `webhooks`, so they are given to it as paths. Only the types are used. */
async function generateEventPayloads(): Promise<void> {
  const schema = JSON.parse(readFileSync(SCHEMA_PATH, 'utf8')) as { webhooks: object };
  const directory = mkdtempSync(path.join(tmpdir(), 'tillsight-'));
  const schemaFile = path.join(directory, 'events.json');
  writeFileSync(schemaFile, JSON.stringify({ ...schema, paths: schema.webhooks }));
  await generateEndpoints({
    ...COMMON_OPTIONS,
    schemaFile,
    outputFile: './src/api/generatedEvents.ts',
  });
  rmSync(directory, { recursive: true });
}

void generateRoutes().then(generateEventPayloads);
