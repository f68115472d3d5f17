// Renders every icon from assets/logo.svg. Run it after changing the logo.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ROOT_DIRECTORY } from '../dev/paths.js';
import { getLaunchOptions } from '../test/support/chromium.js';

const GRADIENT = 'linear-gradient(150deg, #011F53 20%, #366CD9 140%)';

// `logoScale` and `radius` are percentages of `size`. Android and maskable icons are cropped to a
// circle, so their logo is smaller.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, logoScale: 58, background: GRADIENT },
  { file: 'assets/adaptive-icon.png', size: 1024, logoScale: 40 },
  { file: 'assets/splash-icon.png', size: 1024, logoScale: 64 },
  { file: 'public/icons/favicon.png', size: 96, logoScale: 70, background: GRADIENT, radius: 22 },
  { file: 'public/icons/icon-192.png', size: 192, logoScale: 58, background: GRADIENT, radius: 22 },
  { file: 'public/icons/icon-512.png', size: 512, logoScale: 58, background: GRADIENT, radius: 22 },
  { file: 'public/icons/maskable-512.png', size: 512, logoScale: 50, background: GRADIENT },
];

const logo = await readFile(path.join(ROOT_DIRECTORY, 'assets/logo.svg'), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();

for (const { file, size, logoScale, background = 'none', radius = 0 } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { background: ${background}; border-radius: ${radius}%; }
      svg { width: ${logoScale}%; overflow: visible; }
    </style>
    <div>${logo}</div>`);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, file), omitBackground: true });
}
await browser.close();
