import { expect } from '@playwright/test';

import { pickOption, pressExactButton } from '../editorActions';
import { test } from '../previewTest';
import { openTool, pressKeys, saveRate } from '../toolActions';
import { createTrip } from './createTrip';

const EVENING_IN_SEOUL = { now: '2027-05-04T10:00Z', timeZone: 'Asia/Seoul' };
const EVENING_IN_HANOI = { now: '2027-05-04T12:00Z', timeZone: 'Asia/Ho_Chi_Minh' };

const getAmount = (page, name) => page.getByRole('status', { name, exact: true });

test("Seoul with no trip: the won and the counter's rate survive a restart", async ({
  app,
  page,
}) => {
  await app.openPreview(EVENING_IN_SEOUL);
  await openTool(app, 'tools.converter');
  await pickOption(app, 'converter.currency', '韓国ウォン');
  await pressExactButton(app, 'converter.editRate');
  await saveRate(app, '12');
  await app.pressButton('100 KRW = 12円');
  await page.getByText(app.t('converter.resetRate')).waitFor();

  await app.openPreview(EVENING_IN_SEOUL);
  await openTool(app, 'tools.converter');
  await pressKeys(app, ['3', '5', '000']);

  await expect(getAmount(page, '4,200 JPY')).toBeInViewport();
});

test("Hanoi on a trip: a seller's 250k is read as dong", async ({ app, page }) => {
  await app.openPreview();
  await createTrip(app, page, 'ベトナム');

  await app.openPreview({ ...EVENING_IN_HANOI, clipboard: '250k' });
  await openTool(app, 'tools.converter');
  await pressExactButton(app, 'converter.paste');

  await expect(getAmount(page, '250,000 VND')).toBeInViewport();
});
