// Renders the app icons and the splash image from assets/logo.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './node/chromium';

// Android masks an adaptive icon to the middle 72 of its 108 units.
const ADAPTIVE_FOREGROUND = 'rect { display: none } svg { transform: scale(0.667) }';

const ICONS = [
  { fileName: 'icon.png', size: 1024, styles: '' },
  { fileName: 'adaptive-background.png', size: 432, styles: 'path { display: none }' },
  { fileName: 'adaptive-foreground.png', size: 432, styles: ADAPTIVE_FOREGROUND },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    styles: `${ADAPTIVE_FOREGROUND} svg { filter: brightness(0) invert(1) }`,
  },
  { fileName: 'splash.png', size: 512, styles: 'svg { border-radius: 28% }' },
];

async function buildIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { fileName, size, styles } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${styles}</style>${logo}`);
    await page.screenshot({ path: `assets/icons/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
