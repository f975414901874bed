// Renders the app icons and the splash image from assets/logo.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './node/chromium';

const ICON_SIZE = 1024;

// Android masks an adaptive icon to the middle 72 of its 108 units.
const ADAPTIVE_FOREGROUND = 'rect { display: none } svg { transform: scale(0.667) }';

const STYLES_BY_FILE_NAME = {
  'icon.png': '',
  'adaptive-background.png': 'path { display: none }',
  'adaptive-foreground.png': ADAPTIVE_FOREGROUND,
  'adaptive-monochrome.png': `${ADAPTIVE_FOREGROUND} svg { filter: brightness(0) invert(1) }`,
  'splash.png': 'svg { border-radius: 28% }',
};

async function buildIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, styles] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${styles}</style>${logo}`);
    await page.screenshot({ path: `assets/icons/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
