import { createBundledLines, omitRepeatedTranslations } from './cardModel';

const TEXTS = { ja: '卵', en: 'Egg', fr: 'Œuf' };

function listRolesAndTexts(languageCode) {
  return createBundledLines(languageCode, (code) => TEXTS[code]).map(({ role, text }) => [
    role,
    text,
  ]);
}

describe('createBundledLines', () => {
  it('puts English and the Japanese gloss under the card language', () => {
    expect(listRolesAndTexts('fr')).toEqual([
      ['primary', 'Œuf'],
      ['translation', 'Egg'],
      ['gloss', '卵'],
    ]);
  });

  it('prints English once when it is the card language', () => {
    expect(listRolesAndTexts('en')).toEqual([
      ['primary', 'Egg'],
      ['gloss', '卵'],
    ]);
  });

  it('falls back to English alone when the translation is missing', () => {
    expect(listRolesAndTexts('th')).toEqual([
      ['primary', 'Egg'],
      ['gloss', '卵'],
    ]);
  });
});

describe('omitRepeatedTranslations', () => {
  it('omits a Japanese gloss that repeats the text', () => {
    const lines = createBundledLines('zh-Hans', (code) => (code === 'en' ? 'Student' : '学生'));

    expect(omitRepeatedTranslations(lines).map(({ text }) => text)).toEqual(['学生', 'Student']);
  });

  it('omits an English line that repeats the text', () => {
    const lines = createBundledLines('fr', (code) => (code === 'ja' ? '乗り継ぎ' : 'Transit'));

    expect(omitRepeatedTranslations(lines).map(({ text }) => text)).toEqual([
      'Transit',
      '乗り継ぎ',
    ]);
  });
});
