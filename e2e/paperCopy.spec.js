import { expect } from '@playwright/test';

import { test } from './previewTest';

const MILLIMETERS_PER_PIXEL = 25.4 / 96;

/** Prints `sample`, then loads the document that the printer received at the width of A4's print area. */
async function openPrintout(app, page, sample) {
  await app.openPreview({ sample });
  await app.openTab('Booklet');
  await app.pressButton(app.t('booklet.print'));
  await app.pressButton(new RegExp(`^${app.t('paperCopy.print')}$`));
  const source = await page.locator('#print-frame').getAttribute('srcdoc');

  await page.goto('about:blank');
  await page.setViewportSize({ width: 703, height: 1032 });
  await page.setContent(source);
}

test('a wallet card folds to the width of a bank card', async ({ app, page }) => {
  await openPrintout(app, page, 'paris');

  const { width } = await page.locator('.wallet-card').boundingBox();

  expect((width * MILLIMETERS_PER_PIXEL) / 2).toBeCloseTo(85.6, 1);
});

test('the longest text stays inside every printed card', async ({ app, page }) => {
  await openPrintout(app, page, 'longText');

  const overflows = await page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards.flatMap((card) => [
        card.scrollWidth - card.clientWidth,
        card.scrollHeight - card.clientHeight,
      ]),
    );

  expect(Math.max(...overflows)).toBe(0);
});
