// Joins captures from `npm run screenshots` into the images that README.md shows.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { launchOptions } from './chromium.js';

const CAPTURE_NAMES_BY_IMAGE = {
  cards: ['home-arrival', 'show-immigration', 'show-allergy', 'phrases'],
  tools: ['booklet-gaps', 'converter', 'emergency', 'passport'],
};

const STYLE = `
  main { display: inline-flex; gap: 24px; padding: 24px; background: #2a2a31 }
  img { border: 10px solid black; border-radius: 34px }`;

function renderCapture(name) {
  const base64 = readFileSync(`build/screenshots/ja-390/${name}.png`, 'base64');
  return `<img src="data:image/png;base64,${base64}">`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1800, height: 950 } });
for (const [imageName, captureNames] of Object.entries(CAPTURE_NAMES_BY_IMAGE)) {
  await page.setContent(
    `<style>${STYLE}</style><main>${captureNames.map(renderCapture).join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `docs/images/${imageName}.png` });
}
await browser.close();
