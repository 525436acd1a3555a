import { listAirports } from '../../src/data/airports';
import { getLanguage, LANGUAGE_CODES } from '../../src/data/languages';
import { detectTextLanguage } from '../../src/domain/cards/readability';
import { getTypeface } from '../../src/styles/fonts';
import { listBundledMessages, listStringEntries, readFiles } from './bundledText';

const { openSync } = require('fontkit');

const messages = listBundledMessages();

function listMissingCharacters(texts, languageCode) {
  const { regular, bold } = getTypeface(languageCode);
  const fonts = [regular, bold].map((family) => openSync(`assets/fonts/${family}.ttf`));
  const characters = [...new Set(texts.join('').replaceAll('\n', ''))];
  return characters.filter(
    (character) => !fonts.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
  );
}

function listJsonStrings(directory, keyPattern) {
  return readFiles(directory, '.json')
    .flatMap(({ source }) => listStringEntries(JSON.parse(source)))
    .filter(([key]) => keyPattern.test(key))
    .map(([, text]) => text);
}

it.each(LANGUAGE_CODES)('the %s font has every character of its bundled text', (languageCode) => {
  const airportNames = listAirports()
    .filter(
      ({ localName, countryCode }) =>
        localName && detectTextLanguage(localName, countryCode) === languageCode,
    )
    .map(({ localName }) => localName);
  const texts = [
    getLanguage(languageCode).nativeName,
    ...airportNames,
    ...messages.map((message) => message.texts[languageCode]),
  ];

  expect(listMissingCharacters(texts, languageCode)).toEqual([]);
});

it('the Japanese font has every character of the interface, the names and the glosses', () => {
  const texts = [
    ...listJsonStrings('src/i18n', /./),
    ...listJsonStrings('src/data', /(Ja|\.kana)$/),
    ...messages.map((message) => message.texts.ja),
  ];

  expect(listMissingCharacters(texts, 'ja')).toEqual([]);
});
