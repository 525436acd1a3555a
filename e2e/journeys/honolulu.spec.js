import { expect } from '@playwright/test';

import { pickOption } from '../editorActions';
import { test } from '../previewTest';
import { enterTexts, expectCardTexts, fillFlight, saveEditor, startTrip } from './planningActions';

const timeZone = 'Pacific/Honolulu';

test('a retired couple flies to Honolulu and back across the date line', async ({ app, page }) => {
  await test.step('plan the trip from Home', async () => {
    await startTrip(app, 'アメリカ');
    await page.getByRole('combobox', { name: '渡航目的' }).selectOption('観光');
    await pickOption(app, 'tripEditor.occupation', '定年退職');
    await app.pressButton('同行者を増やす');
    await pickOption(app, 'tripEditor.relation', '夫・妻');
    await saveEditor(page);
    await app.pressButton('行きの便を追加');
    await fillFlight(app, {
      flightNo: 'NH186',
      from: 'HND',
      to: 'HNL',
      departureTime: '21:00',
      arrivalDate: '2027-05-03',
      arrivalTime: '09:30',
    });
    await saveEditor(page);
    await app.pressButton('帰りの便を追加');
    await fillFlight(app, {
      flightNo: 'NH185',
      departureTime: '13:30',
      arrivalDate: '2027-05-10',
      arrivalTime: '17:00',
    });
    await saveEditor(page);
    await app.pressButton('宿を追加');
    await enterTexts(app, { 宿の名前: 'Waikiki Palms', 住所: '2100 Kalakaua Ave' });
    await saveEditor(page);
  });

  await test.step('show immigration the card on landing, before the departure time', async () => {
    await app.openPreview({ timeZone, now: '2027-05-03T09:50-10:00' });
    await expectCardTexts(app, page, /^入国審査.*見せる/, [
      '7 days',
      'Waikiki Palms',
      'HNL → HND',
      'Retired',
    ]);
  });

  await test.step('ride to the airport on the last day', async () => {
    await app.openPreview({ timeZone, now: '2027-05-09T09:00-10:00' });
    await expectCardTexts(app, page, /見せる$/, ['HNL', 'NH185']);
  });

  await test.step('shelve the trip at home a day later', async () => {
    await app.openPreview({ now: '2027-05-10T18:00+09:00' });
    await app.pressButton('この旅をしまう');
    await expect(page.getByRole('button', { name: '旅をつくる' })).toBeVisible();
  });
});
