import { LANGUAGE_CODES } from '../../src/data/languages';
import { openCards, openFirstAllergyCard } from '../allergyActions';
import { pickLanguage } from '../languageActions';
import { pressPhrase } from '../phraseActions';
import { test } from './captureTest';

async function openCard(app, sample, kind) {
  await openCards(app, sample);
  await app.pressButton(new RegExp(`^${app.t(`cards.kinds.${kind}`)} `));
}

test('card list', async ({ app, captureScreen }) => {
  await openCards(app, 'paris');
  await captureScreen('cards');
  await app.pressButton(`${app.t('common.language')}: `);
  await captureScreen('cards-language-sheet');
});

test('immigration card', async ({ app, captureScreen, interfaceLanguage }) => {
  await openCard(app, 'paris', 'immigration');
  await captureScreen('show-immigration');
  await app.pressByRole('switch', app.t('showMode.gloss'));
  await captureScreen('show-immigration-gloss');
  await pickLanguage(app, 'de', interfaceLanguage);
  await captureScreen('show-immigration-three-languages');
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

for (const [sample, kind] of [
  ['paris', 'stayDestination'],
  ['paris', 'airportDestination'],
  ['bangkok', 'stayDestination'],
]) {
  test(`${kind} card of the ${sample} trip`, async ({ app, captureScreen }) => {
    await openCard(app, sample, kind);
    await captureScreen(`show-${kind}-${sample}`);
  });
}

const LANDSCAPE_CARD_OPENERS = {
  destination: (app) => openCard(app, 'paris', 'placeDestination'),
  async phrase(app) {
    await app.openPreview();
    await app.openTab('Phrases');
    await pressPhrase(app, 'emergency.anaphylaxis');
  },
  async allergy(app, page) {
    await openCards(app, 'bangkok');
    await openFirstAllergyCard(app, page);
  },
};

for (const [type, openLandscapeCard] of Object.entries(LANDSCAPE_CARD_OPENERS)) {
  test(`${type} card in landscape in every language`, async ({
    app,
    captureScreen,
    interfaceLanguage,
    page,
    viewport,
  }) => {
    await openLandscapeCard(app, page);
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
    for (const code of LANGUAGE_CODES) {
      await pickLanguage(app, code, interfaceLanguage);
      await captureScreen(`landscape-${type}-${code}`);
    }
  });
}
