import { LANGUAGE_CODES } from '../../src/data/languages';
import { listBundledMessages } from './bundledText';

const messages = listBundledMessages();

// Latin letters may appear in any language, in words such as Wi-Fi.
const SCRIPTS_BY_LANGUAGE = {
  'zh-Hans': 'Han',
  'zh-Hant': 'Han',
  yue: 'Han',
  ko: 'Hangul',
  th: 'Thai',
};
const PLACEHOLDERS = /\{\w+\}/g;

function listFailingIds(isValid) {
  return messages.filter(({ texts }) => !isValid(texts)).map(({ id, texts }) => id ?? texts.ja);
}

function isWrittenIn(text, script) {
  const letters = text.replace(PLACEHOLDERS, '').replace(/\P{Letter}/gu, '');
  const otherLetters = letters.replace(new RegExp(`\\p{Script=${script}}`, 'gu'), '');
  const hasScript = letters === '' || otherLetters !== letters;
  return hasScript && /^[A-Za-z]*$/.test(otherLetters);
}

const listPlaceholders = (text) => (text.match(PLACEHOLDERS) ?? []).sort().join();

it('covers the phrases, allergens, pick-lists and card templates', () => {
  expect(messages.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['basics.whereIsToilet', 'peanut', 'retired', 'destination.request']),
  );
});

describe.each(LANGUAGE_CODES)('bundled text in %s', (languageCode) => {
  it('exists for every message', () => {
    expect(listFailingIds((texts) => texts[languageCode])).toEqual([]);
  });

  it("is in the language's script", () => {
    const script = SCRIPTS_BY_LANGUAGE[languageCode] ?? 'Latin';

    expect(listFailingIds((texts) => isWrittenIn(texts[languageCode], script))).toEqual([]);
  });

  it('has the placeholders of the Japanese', () => {
    expect(
      listFailingIds(
        (texts) => listPlaceholders(texts[languageCode]) === listPlaceholders(texts.ja),
      ),
    ).toEqual([]);
  });

  it('is in NFC', () => {
    expect(listFailingIds(({ [languageCode]: text }) => text === text.normalize('NFC'))).toEqual(
      [],
    );
  });
});
