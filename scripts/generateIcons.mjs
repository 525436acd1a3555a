// Draws the app icon, the Android adaptive icon and the splash image into assets/.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { launchOptions } from './chromium.js';

const SIZE = 1024;
const fontBase64 = readFileSync('assets/fonts/NotoSansJP-Bold.ttf').toString('base64');

const BACKGROUND = `
  <radialGradient id="glow"><stop stop-color="#3A3220"/><stop offset="1" stop-color="#0A0A0F"/></radialGradient>
  <rect x="-640" y="-640" width="1280" height="1280" fill="url(#glow)"/>`;
const TAG_OUTLINE =
  'M-90-310H90Q112-310 127-295L195-227Q210-212 210-190V255Q210 310 155 310H-155Q-210 310-210 255V-190Q-210-212-195-227L-127-295Q-112-310-90-310Z';
const LUGGAGE_TAGS = `
  <g transform="translate(-22 0)">
    <path d="${TAG_OUTLINE}" fill="#C9A84C" transform="rotate(-17 0 -220)"/>
    <g transform="rotate(7 0 -220)">
      <path d="${TAG_OUTLINE}" fill="#FBF8F0"/>
      <text y="135" text-anchor="middle" font-family="Logo" font-size="290" fill="#14131A">旅</text>
      <rect x="-125" y="205" width="250" height="24" rx="12" fill="#C9A84C"/>
    </g>
    <circle cy="-220" r="36" fill="#0A0A0F" stroke="#C9A84C" stroke-width="16"/>
  </g>`;

const IMAGES = [
  { fileName: 'icon.png', background: BACKGROUND, scale: 1.1 },
  { fileName: 'adaptive-icon.png', background: '', scale: 0.72 },
  { fileName: 'splash-icon.png', background: '', scale: 1.05 },
];

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const { fileName, background, scale } of IMAGES) {
  await page.setContent(`
    <style>@font-face { font-family: Logo; src: url(data:font/ttf;base64,${fontBase64}) } body { margin: 0 } svg { display: block }</style>
    <svg viewBox="${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}">${background}<g transform="scale(${scale})">${LUGGAGE_TAGS}</g></svg>`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: !background });
}
await browser.close();
