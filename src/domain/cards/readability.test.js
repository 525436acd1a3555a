import { detectTextLanguage, isUnreadableIn } from './readability';

describe('isUnreadableIn', () => {
  it.each([
    ['やまだ', 'FR'],
    ['ﾎﾃﾙ', 'US'],
    ['美術館', 'KR'],
    ['上海ホテル', 'CN'],
    ['𠮷', 'TH'],
  ])('flags %s in %s', (text, countryCode) => {
    expect(isUnreadableIn(text, countryCode)).toBe(true);
  });

  it.each([
    ['Hôtel des Lilas', 'FR'],
    ['上海博物馆', 'CN'],
    ['尖沙咀', 'HK'],
    ['牛车水', 'SG'],
    ['경복궁', 'KR'],
    [null, 'FR'],
  ])('accepts %s in %s', (text, countryCode) => {
    expect(isUnreadableIn(text, countryCode)).toBe(false);
  });
});

describe('detectTextLanguage', () => {
  it.each([
    ['直走', 'CN', 'zh-Hans'],
    ['直走', 'TW', 'zh-Hant'],
    ['美術館', 'FR', 'ja'],
    ['上海ホテル', 'CN', 'ja'],
    ['경복궁', 'KR', 'ko'],
    ['วัดโพธิ์', 'TH', 'th'],
    ['Wat Pho', 'TH', 'en'],
  ])('draws %s for %s in the %s font', (text, countryCode, expectedLanguage) => {
    expect(detectTextLanguage(text, countryCode)).toBe(expectedLanguage);
  });
});
