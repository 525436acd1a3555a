import { getCountry } from './countries';
import languages from './languages.json';

export const LANGUAGE_CODES = languages.map((language) => language.code);

export function getLanguage(languageCode) {
  return languages.find((language) => language.code === languageCode);
}

/** Returns every language code, those of `countryCode` first. `countryCode` may be null. */
export function listLanguageCodes(countryCode) {
  const candidateCodes = getCountry(countryCode)?.languages ?? [];
  return [...new Set([...candidateCodes, ...LANGUAGE_CODES])];
}

/** Returns the first language of `countryCode`, or English when `countryCode` is null. */
export function getDefaultLanguageCode(countryCode) {
  return getCountry(countryCode)?.languages[0] ?? 'en';
}
