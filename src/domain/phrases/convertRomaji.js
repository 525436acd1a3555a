import { toHiragana } from 'wanakana';

const LATIN_TEXT = /^[a-z ]+$/;
const HIRAGANA_TEXT = /^[ぁ-ゖー]+$/;
const UNFINISHED_SYLLABLE = /[a-z]{1,2}$/;
const LONG_VOWEL = /([aiueo])\1|(o)u/g;
const OPTIONAL_LONG_VOWEL = '[ーあいうえお]?';
const PARTICLES = new Map([
  ['wa', 'は'],
  ['o', 'を'],
  ['e', 'へ'],
]);

// People write コーヒー as kohi or koohii, so the spelling of long vowels is taken from `indexText`.
function convertWord(word, indexText) {
  const convertToKana = (romaji) => toHiragana(romaji).replace(UNFINISHED_SYLLABLE, '');
  const kana = PARTICLES.get(word) ?? convertToKana(word);
  if (!HIRAGANA_TEXT.test(kana) || indexText.includes(kana)) return kana;

  const shortKana = convertToKana(word.replace(LONG_VOWEL, '$1$2'));
  return indexText.match([...shortKana].join(OPTIONAL_LONG_VOWEL))?.[0] ?? kana;
}

/** Returns the hiragana of the normalized `query`, or null unless all of it is romaji. */
export function convertRomaji(query, indexText) {
  if (!LATIN_TEXT.test(query)) return null;
  const kana = query
    .split(' ')
    .map((word) => convertWord(word, indexText))
    .join('');
  return HIRAGANA_TEXT.test(kana) ? kana : null;
}
