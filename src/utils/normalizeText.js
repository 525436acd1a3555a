// Full-width ASCII, half-width katakana and the ideographic space.
const WIDTH_VARIANTS = /[\uFF01-\uFF9F\u3000]+/g;
// Control characters other than tab and line breaks, zero-width spaces and direction marks.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0B\x0C\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// A Japanese keyboard gives the long vowel mark ー for the hyphen key.
const DASHES = /[ー\u2010-\u2015\u2212]/g;
const DASH_BETWEEN_DIGITS = /(\d)[ー\u2212](?=\d)/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const LATIN_DIACRITICS = /[\u0300-\u036F]/g;

/**
 * Folds character width, drops invisible characters and trims; line breaks are kept.
 * NFKC is limited to width variants because it would also split the Thai vowel ำ and turn º into o.
 */
export function normalizeMultilineText(text) {
  return text
    .replace(WIDTH_VARIANTS, (run) => run.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASH_BETWEEN_DIGITS, '$1-')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

export function normalizeSingleLineText(text) {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Normalizes an identifier such as a booking number: `ａｂー１２３` becomes `AB-123`. */
export function normalizeCode(text) {
  return normalizeSingleLineText(text).replace(DASHES, '-').toUpperCase();
}

/** Folds width, case, Latin diacritics and katakana, so that equivalent spellings compare equal. */
export function foldForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .trim();
}
