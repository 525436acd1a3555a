import { expect } from '@playwright/test';

import { buildDietProfile, buildTrip } from '../dev/fixtures/factories';
import { renderPrintout } from '../src/components/printout/renderPrintout';
import allergens from '../src/data/allergens.json';
import { buildPaperCopy } from '../src/domain/paperCopy/buildPaperCopy';
import { createI18n } from '../src/i18n/createI18n';
import { test } from './previewTest';

const MILLIMETERS_PER_PIXEL = 25.4 / 96;
const PRINT_AREA = { width: 703, height: 1032 };

/** Prints `sample`, then loads the document that the printer received at the width of A4's print area. */
async function openPrintout(app, page, sample) {
  await app.openPreview({ sample });
  await app.openTab('Booklet');
  await app.pressButton(app.t('booklet.print'));
  await app.pressButton(new RegExp(`^${app.t('paperCopy.print')}$`));
  const source = await page.locator('#print-frame').getAttribute('srcdoc');

  await page.goto('about:blank');
  await page.setViewportSize(PRINT_AREA);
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

test('a card that is taller than a page starts under its heading', async ({ page }) => {
  const trip = buildTrip({
    dietProfiles: [buildDietProfile({ items: allergens.map(({ id }) => id) })],
  });
  const i18n = createI18n('ja');
  await page.setViewportSize(PRINT_AREA);
  await page.setContent(renderPrintout(buildPaperCopy(trip), '2027-04-20', i18n));
  // Columns break as pages do, and unlike pages they can be measured.
  await page.addStyleTag({ content: 'body { height: 100vh; columns: 100vw; column-fill: auto; }' });

  const headingBox = await page.getByText(i18n.t('printout.titles.allergyCards')).boundingBox();
  const cardBox = await page.locator('.card.allergy .card-header').boundingBox();

  expect(cardBox.x - headingBox.x).toBeLessThan(PRINT_AREA.width / 2);
});
