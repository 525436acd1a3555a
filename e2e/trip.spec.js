import { expect } from '@playwright/test';

import { fillTripToFrance, pickAirport, pickOption, pressExactButton } from './editorActions';
import { expectCardTexts, saveEditor } from './journeys/planningActions';
import { test } from './previewTest';

const GRID_LAYOUT_DELAY_MS = 1500;

async function addFlights(app, page) {
  await app.pressButton('フライトを追加');
  await app.enterText('便名', 'ｎｈ　２１５');
  await pickAirport(app, 'flights.from', 'はねだ', 'HND');
  await pickAirport(app, 'flights.to', 'パリ', 'CDG');
  await app.pickDateTime('出発時刻', '09:35');
  await saveEditor(page);

  await app.pressButton('フライトを追加');
  await app.enterText('便名', 'NH216');
  await app.pickDateTime('出発時刻', '19:20');
  await saveEditor(page);
}

async function addStay(app, page) {
  await app.pressButton('宿を追加');
  await app.enterText('住所を検索', 'Lilas Paris');
  await app.pressButton(/^Hôtel des Lilas/);
  await app.enterText('予約者名（ローマ字）', 'YAMADA HANAKO');
  await app.enterText('予約番号', 'ＡＢー１２３');
  await page.getByRole('combobox', { name: '予約方法' }).selectOption('予約サイト');
  await pickOption(app, 'channels.bookingSite.noteLabel', 'アゴダ');
  await saveEditor(page);
}

async function addPlace(app, page) {
  await app.pressButton('行き先を追加');
  await app.enterText('行き先の名前', 'オルセー美術館');
  await app.enterText('現地語の名前', 'Musée d’Orsay');
  await app.enterText('住所', '1 rue de la Légion d’Honneur');
  await app.pressByRole('switch', app.t('places.makeCard'));
  await saveEditor(page);
}

const EXPECTED_TEXTS_BY_CARD_KIND = {
  immigration: ['Tourisme', '7 jours', 'Hôtel des Lilas', 'NH216', 'CDG → HND', 'Salarié(e)'],
  checkIn: ['YAMADA HANAKO', 'AB-123', '6 nuits', 'Agoda'],
  stayDestination: ['Hôtel des Lilas', '12 rue des Lilas, 75019 Paris'],
  placeDestination: ['Musée d’Orsay', '1 rue de la Légion d’Honneur'],
  airportDestination: ['Aéroport Paris-Charles de Gaulle', 'All Nippon Airways'],
};

test('a trip entered in the forms gives every card after a reload', async ({ app, page }) => {
  await app.openPreview();
  await pressExactButton(app, 'home.createTrip');
  await fillTripToFrance(app);
  await page.getByRole('combobox', { name: '渡航目的' }).selectOption('観光');
  await pickOption(app, 'tripEditor.occupation', '会社員');
  await addFlights(app, page);
  await addStay(app, page);
  await addPlace(app, page);

  await app.openPreview();
  await pressExactButton(app, 'home.cards');

  for (const [kind, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_CARD_KIND)) {
    await expectCardTexts(
      app,
      page,
      new RegExp(`^${app.t(`cards.kinds.${kind}`)} `),
      expectedTexts,
    );
  }
});

test('a dragged place keeps its position after a reload', async ({ app, page }) => {
  const placeRows = page.getByRole('button', { name: /^(オルセー美術館|リヨン駅|マレ地区を散歩)/ });
  await app.openPreview({ sample: 'paris' });
  await pressExactButton(app, 'home.editTrip');
  await expect(placeRows).toHaveCount(3);
  // The grid ignores a drag until it has measured its rows, and exposes no sign of that.
  await page.waitForTimeout(GRID_LAYOUT_DELAY_MS);
  await page.getByRole('button', { name: 'この旅を削除' }).hover();
  const firstRow = await placeRows.first().boundingBox();
  const lastRow = await placeRows.last().boundingBox();
  const handleX = firstRow.x - 22;

  await page.mouse.move(handleX, firstRow.y + firstRow.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(handleX, lastRow.y + lastRow.height, { steps: 30 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await expect(placeRows).toHaveText([/リヨン駅/, /マレ地区/, /オルセー/]);
  await app.openPreview();
  await pressExactButton(app, 'home.editTrip');

  await expect(placeRows).toHaveText([/リヨン駅/, /マレ地区/, /オルセー/]);
});

test('a warning that appears during Japanese composition leaves the text intact', async ({
  app,
  page,
}) => {
  const guestNameInput = page.getByRole('textbox', { name: '予約者名（ローマ字）' });
  const session = await page.context().newCDPSession(page);
  await app.openPreview({ sample: 'paris' });
  await pressExactButton(app, 'home.editTrip');
  await app.pressButton('宿を追加');
  await guestNameInput.clear();

  for (const text of ['y', 'や', 'やま', 'やまだ']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: '山田' });

  await expect(guestNameInput).toHaveValue('山田');
});
