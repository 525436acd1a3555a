import { test } from './captureTest';

async function openCard(app, sample, kind) {
  await app.openPreview({ sample });
  await app.pressButton(new RegExp(`^${app.t('home.cards')}$`));
  await app.pressButton(new RegExp(`^${app.t(`cards.kinds.${kind}`)} `));
}

test('card list', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'paris' });
  await app.pressButton(new RegExp(`^${app.t('home.cards')}$`));
  await captureScreen('cards');
  await app.pressButton(`${app.t('common.language')}: `);
  await captureScreen('cards-language-sheet');
});

test('immigration card', async ({ app, captureScreen }) => {
  await openCard(app, 'paris', 'immigration');
  await captureScreen('show-immigration');
  await app.pressByRole('switch', app.t('showMode.gloss'));
  await captureScreen('show-immigration-gloss');
});

test('check-in card', async ({ app, captureScreen }) => {
  await openCard(app, 'bangkok', 'checkIn');
  await captureScreen('show-check-in');
  await app.pressByRole('switch', app.t('showMode.turn'));
  await captureScreen('show-check-in-turned');
});

test('destination card', async ({ app, captureScreen, page, viewport }) => {
  await openCard(app, 'shanghai', 'placeDestination');
  await captureScreen('show-destination');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('show-destination-landscape');
});

test('destination card with the longest text', async ({ app, captureScreen }) => {
  await openCard(app, 'longText', 'stayDestination');
  await captureScreen('show-destination-long-text');
  await app.pressButton(app.t('common.close'));
  await captureScreen('cards-long-text');
});
