import { getPhrase } from '../src/data/phrases';

/** Searches the Phrases tab for `query` and presses the row of `phraseId`. */
export async function pressPhrase(app, phraseId, query = getPhrase(phraseId).ja) {
  const { kind, ja } = getPhrase(phraseId);
  await app.enterText(app.t('phrases.search'), query);
  await app.pressButton(`${app.t(`phrases.kinds.${kind}`)} ${ja}`);
}
