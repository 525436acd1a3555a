import { renderApp } from './renderApp';
import { enterText, openTab, pressButton, selectRadio } from './userActions';

/** Opens the Phrases tab in Italian. Takes the options of `renderApp`. */
export async function openItalianPhrases(options) {
  const app = await renderApp(options);
  await openTab('Phrases');
  await pressButton(/^Language: /);
  await selectRadio('Italian');
  return app;
}

export const searchFor = (query) => enterText('Search phrases', query);

export const pressItalianPhrase = (phrase) => pressButton(phrase.translations.it.text);
