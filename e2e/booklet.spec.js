import { expect } from '@playwright/test';

import { SAMPLES } from '../dev/fixtures/samples';
import { formatDateWithWeekday } from '../src/utils/formatDates';
import { test } from './previewTest';

const TODAY = '2028-01-20';
const MAX_HEADING_OFFSET = 30;

const getDayName = (date) => ({ name: formatDateWithWeekday(date, 'ja'), exact: true });
const getDayCell = (page, date) => page.getByRole('radio', getDayName(date));

async function expectDayAtTop(page, date) {
  await expect(async () => {
    const strip = await page.getByRole('radiogroup').boundingBox();
    const heading = await page.getByRole('heading', getDayName(date)).boundingBox();
    const offset = heading.y - (strip.y + strip.height);
    expect(offset).toBeGreaterThanOrEqual(0);
    expect(offset).toBeLessThan(MAX_HEADING_OFFSET);
  }).toPass({ timeout: 20_000 });
  await expect(getDayCell(page, date)).toBeChecked();
  await expect(getDayCell(page, date)).toBeInViewport();
}

test.describe('booklet of a 366-day trip', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPreview({ sample: 'limit', timeZone: 'Europe/Paris', now: `${TODAY}T10:00Z` });
    await app.openTab('Booklet');
  });

  test('opens on today', async ({ page }) => {
    await expectDayAtTop(page, TODAY);
  });

  for (const [date, stripDistance] of [
    ['2028-01-22', 0],
    ['2028-04-15', 4470],
    ['2027-06-10', -11650],
  ]) {
    test(`jumps to ${date} from the day strip`, async ({ page }) => {
      await getDayCell(page, TODAY).hover();
      await page.mouse.wheel(stripDistance, 0);

      await getDayCell(page, date).click();

      await expectDayAtTop(page, date);
    });
  }

  test('stays on the chosen day after a visit to another tab', async ({ app, page }) => {
    await getDayCell(page, '2028-01-22').click();
    await expectDayAtTop(page, '2028-01-22');

    await app.openTab('TripOverview');
    await app.openTab('Booklet');

    await expectDayAtTop(page, '2028-01-22');
  });

  test('stays on the day after one of its places is edited', async ({ app, page }) => {
    const { name } = SAMPLES.limit()[0].places.find((place) => place.date === TODAY);
    await app.pressButton(new RegExp(`^${name} `));
    await page.getByRole('textbox').first().fill('凱旋門');

    await app.pressButton(app.t('common.save'));

    await expect(page.getByRole('button', { name: /^凱旋門/ })).toBeInViewport();
    await expectDayAtTop(page, TODAY);
  });

  test('moves the selected day as the list scrolls', async ({ page }) => {
    await page.getByRole('heading', getDayName(TODAY)).hover();

    await page.mouse.wheel(0, -200);

    await expect(getDayCell(page, '2028-01-19')).toBeChecked();
  });
});
