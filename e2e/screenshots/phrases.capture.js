import { getPhrase } from '../../src/data/phrases';
import { pickLanguage } from '../languageActions';
import { pressPhrase } from '../phraseActions';
import { test } from './captureTest';

const getItalianText = (phraseId) => getPhrase(phraseId).translations.it.text;
const selectScene = (app, scene) => app.pressByRole('radio', app.t(`phrases.scenes.${scene}`));

async function openItalianPhrases(app, interfaceLanguage, parameters) {
  await app.openPreview(parameters);
  await app.openTab('Phrases');
  await pickLanguage(app, 'it', interfaceLanguage);
}

test('phrase list', async ({ app, captureScreen, interfaceLanguage }) => {
  const { id, ja } = getPhrase('hotel.haveReservation');
  await openItalianPhrases(app, interfaceLanguage);
  await selectScene(app, 'favorites');
  await captureScreen('phrases-no-favorites');
  await selectScene(app, 'hotel');
  await app.pressButton(getItalianText(id));
  await app.pressByRole('checkbox', app.t('phrases.favorite', { phrase: ja }));
  await captureScreen('phrases');
  await selectScene(app, 'favorites');
  await app.pressButton(app.t('phrases.speak', { phrase: ja }));
  await captureScreen('phrases-favorites-speaking');
});

for (const sample of ['bangkok', 'shanghai']) {
  test(`phrases on the ${sample} trip`, async ({ app, captureScreen }) => {
    await app.openPreview({ sample });
    await app.openTab('Phrases');
    await selectScene(app, 'emergency');
    await captureScreen(`phrases-${sample}`);
    await pressPhrase(app, 'restaurant.containsShrimp');
    await captureScreen(`show-phrase-${sample}`);
  });
}

test('search', async ({ app, captureScreen, interfaceLanguage }) => {
  await openItalianPhrases(app, interfaceLanguage);
  await app.enterText(app.t('phrases.search'), 'といれ');
  await captureScreen('phrases-search');
  await app.enterText(app.t('phrases.search'), '宇宙');
  await captureScreen('phrases-no-results');
});

test('missing voice', async ({ app, captureScreen, interfaceLanguage }) => {
  await openItalianPhrases(app, interfaceLanguage, { missingVoice: 'it' });
  await captureScreen('phrases-missing-voice');
  await pressPhrase(app, 'emergency.callAmbulance');
  await captureScreen('show-phrase-missing-voice');
  await app.pressButton(app.t('speech.noVoice'));
  await captureScreen('phrases-missing-voice-dialog');
});

test('question in Show Mode', async ({ app, captureScreen, interfaceLanguage, page, viewport }) => {
  const { id, replies } = getPhrase('restaurant.containsPeanuts');
  await openItalianPhrases(app, interfaceLanguage);
  await pressPhrase(app, id);
  await captureScreen('show-phrase');
  await app.pressByRole('switch', app.t('showMode.turn'));
  await app.pressByRole('radio', getItalianText(replies[0]));
  await captureScreen('show-phrase-reply-turned');
  await app.pressByRole('switch', app.t('showMode.turn'));
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('show-phrase-landscape');
});

test('question with the most replies', async ({ app, captureScreen, interfaceLanguage }) => {
  await openItalianPhrases(app, interfaceLanguage);
  await pressPhrase(app, 'basics.whereIsToilet');
  await captureScreen('show-phrase-directions');
  await app.pressByRole('switch', app.t('speech.readAloud'));
  await captureScreen('show-phrase-speaking');
});

test('short phrase in Show Mode', async ({ app, captureScreen, interfaceLanguage }) => {
  await openItalianPhrases(app, interfaceLanguage);
  await pressPhrase(app, 'emergency.help');
  await captureScreen('show-phrase-short');
});

test('heard phrase in Show Mode', async ({ app, captureScreen, interfaceLanguage }) => {
  await openItalianPhrases(app, interfaceLanguage);
  await pressPhrase(app, 'hotel.haveReservation');
  await app.pressButton(app.t('phrases.show'));
  await captureScreen('show-phrase-hear');
});
