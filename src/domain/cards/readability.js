import { getCountry } from '../../data/countries';

// The middle dot ・ and the long vowel mark ー are left out: alone, they read as punctuation.
const KANA = /[\u3041-\u3096\u30A1-\u30FA\uFF66-\uFF6F\uFF71-\uFF9D]/;
const HAN = /[\u3005\u3400-\u9FFF\uF900-\uFAFF\uD840-\uD8BF]/;
const HANGUL = /[\uAC00-\uD7A3]/;
const THAI = /[\u0E01-\u0E5B]/;
const CHINESE_LANGUAGE_CODES = ['zh-Hans', 'zh-Hant', 'yue'];

function findChineseLanguageCode(countryCode) {
  return getCountry(countryCode)?.languages.find((code) => CHINESE_LANGUAGE_CODES.includes(code));
}

/**
 * Tests for kana or kanji. Guest names and allergy text use this test in every country, because a
 * Chinese reader misreads Japanese kanji: 人参 is carrot in Japanese and ginseng in Chinese.
 */
export function hasJapaneseScript(text) {
  return Boolean(text) && (KANA.test(text) || HAN.test(text));
}

/** Tests whether `text` has kana, or has kanji outside a Chinese-speaking `countryCode`. */
export function isUnreadableIn(text, countryCode) {
  return hasJapaneseScript(text) && (KANA.test(text) || !findChineseLanguageCode(countryCode));
}

/** Returns the language whose font draws `text`, which a user typed for use in `countryCode`. */
export function detectTextLanguage(text, countryCode) {
  if (KANA.test(text)) return 'ja';
  if (HANGUL.test(text)) return 'ko';
  if (THAI.test(text)) return 'th';
  if (HAN.test(text)) return findChineseLanguageCode(countryCode) ?? 'ja';
  return countryCode === 'VN' ? 'vi' : 'en';
}
