import { getCountry } from './countries';
import languages from './languages.json';

const MAX_SWITCH_LANGUAGE_COUNT = 3;

const listCandidateCodes = (countryCode) => getCountry(countryCode)?.languages ?? [];

export const LANGUAGE_CODES = languages.map((language) => language.code);

export function getLanguage(languageCode) {
  return languages.find((language) => language.code === languageCode);
}

/** Returns every language code, those of `countryCode` first. `countryCode` may be null. */
export function listLanguageCodes(countryCode) {
  return [...new Set([...listCandidateCodes(countryCode), ...LANGUAGE_CODES])];
}

/** Returns the first language of `countryCode`, or English when `countryCode` is null. */
export function getDefaultLanguageCode(countryCode) {
  return listCandidateCodes(countryCode)[0] ?? 'en';
}

/**
 * Returns the languages that Show Mode switches between with one tap, in picker order:
 * `chosenCode`, English, and as many of the languages of `countryCode` as there is room for.
 */
export function listSwitchLanguageCodes(countryCode, chosenCode) {
  const codes = [...new Set([chosenCode, 'en', ...listCandidateCodes(countryCode)])].slice(
    0,
    MAX_SWITCH_LANGUAGE_COUNT,
  );
  return listLanguageCodes(countryCode).filter((code) => codes.includes(code));
}
