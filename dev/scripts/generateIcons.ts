import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const logo = readFileSync('assets/logo.svg', 'utf8');
const [receiptPath = '', barsPath = ''] = logo.match(/<path [^>]*>/g) ?? [];

/** The white receipt with transparent bars, on a transparent background. */
function buildGlyph(viewBox: string): string {
  const mask = `<mask id="glyph">${receiptPath}${barsPath.replace(/stroke="#\w+"/, 'stroke="black"')}</mask>`;
  return `<svg viewBox="${viewBox}">${mask}<rect width="96" height="96" fill="white" mask="url(#glyph)"/></svg>`;
}

const ICONS = [
  { name: 'icon', size: 1024, svg: logo.replace(/rx="\d+"/, '') },
  { name: 'splash-icon', size: 384, svg: logo },
  { name: 'adaptive-icon', size: 1024, svg: buildGlyph('-20 -20 136 136') },
  { name: 'notification-icon', size: 96, svg: buildGlyph('16 16 64 64') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, svg } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
