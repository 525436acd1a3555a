import { expect } from '@playwright/test';

import { pickOption } from '../editorActions';
import { test } from '../previewTest';
import { enterTexts, expectCardTexts, fillFlight, saveEditor, startTrip } from './planningActions';

const timeZone = 'Europe/Paris';

test('a student tours four countries with one night train', async ({ app, page }) => {
  async function addStay(countryName, checkOut, textsByLabel) {
    await app.pressButton(/^宿を追加/);
    await enterTexts(app, textsByLabel);
    await pickOption(app, 'editor.country', countryName);
    await app.pickDateTime('チェックアウト', checkOut);
    await saveEditor(page);
  }

  await test.step('enter the stays up to the night train', async () => {
    await startTrip(app, 'オランダ');
    await saveEditor(page);
    await addStay('オランダ', '2027-05-04', {
      宿の名前: 'Gracht Hostel',
      '予約者名（ローマ字）': 'ITO REN',
    });
    await addStay('ベルギー', '2027-05-05', { 宿の名前: 'Auberge du Midi' });
    await addStay('フランス', '2027-05-07', { 宿の名前: 'Hôtel des Lilas' });
  });

  await test.step('mark the night train in the booklet', async () => {
    await app.openTab('Booklet');
    await app.pressByRole('radio', '5月7日');
    await app.pressButton(app.t('booklet.exemptOn', { date: '5月7日(金)' }));
    await expect(page.getByText(app.t('booklet.exemptNight'))).toBeVisible();
    await app.openTab('TripOverview');
  });

  await test.step('enter Zurich and the flight home', async () => {
    await addStay('スイス', '2027-05-09', { 宿の名前: 'Hostel Limmat' });
    await app.pressButton('帰りの便を追加');
    await fillFlight(app, {
      flightNo: 'LX160',
      from: 'ZRH',
      to: 'NRT',
      departureTime: '13:00',
      arrivalDate: '2027-05-10',
      arrivalTime: '08:45',
    });
    await saveEditor(page);
  });

  await test.step('check in at Brussels in French, under the name typed once', async () => {
    await app.openPreview({ timeZone, now: '2027-05-04T16:00+02:00' });
    await expectCardTexts(app, page, /^チェックイン$/, ['ITO REN', '1 nuit', 'Auberge du Midi']);
  });

  await test.step('check in at Zurich in German, after the night train', async () => {
    await app.openPreview({ timeZone, now: '2027-05-08T08:00+02:00' });
    await expectCardTexts(app, page, /^チェックイン$/, ['1 Nacht', 'Hostel Limmat']);
  });
});
