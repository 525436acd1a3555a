import { expect } from '@playwright/test';

import { test } from './previewTest';

test.use({ interfaceLanguage: 'en' });

async function openPassport(app) {
  await app.openPreview();
  await app.openTab('Tools');
  await app.pressButton('Passport copy');
}

const getImageBox = (page) => page.getByAltText('Image of the photo page').last().boundingBox();
const pollImageWidth = (page) =>
  expect.poll(async () => Math.round((await getImageBox(page)).width));

test.beforeEach(async ({ app, page }) => {
  await openPassport(app);
  await app.pressButton('Take photo');
  await app.pressButton('View the image full screen');
  await pollImageWidth(page).toBe(390);
});

test('the image decrypts after a reload', async ({ app, page }) => {
  await openPassport(app);

  await expect(page.getByAltText('Image of the photo page')).toHaveJSProperty('naturalWidth', 1250);
});

test('a double tap zooms in', async ({ page }) => {
  await page.mouse.dblclick(195, 420);

  await pollImageWidth(page).toBe(975);
});

test("a drag stops at the zoomed image's edge", async ({ app, page }) => {
  await app.pressButton('Zoom in');
  await pollImageWidth(page).toBe(780);

  await page.mouse.move(20, 420);
  await page.mouse.down();
  await page.mouse.move(380, 420, { steps: 20 });

  await expect.poll(async () => Math.abs((await getImageBox(page)).x)).toBeLessThan(1);
});
