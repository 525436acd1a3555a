import { normalizeSearchText } from './phraseIndex';

const TERM_TYPES = {
  noun: { weight: 1.5, isWord: true },
  word: { weight: 1, isWord: true },
  stem: { weight: 0.5, isWord: true },
  kanji: { weight: 0.4, isWord: false },
  ending: { weight: 0.4, isWord: false },
  bigram: { weight: 0.25, isWord: false },
};
const MAX_VOCABULARY_WORD_LENGTH = 12;

const JAPANESE = /[ぁ-ヿ一-鿿]/;
const KANJI = /[一-鿿]/g;
const ONE_KANA = /^[ぁ-ゖ]$/;
const TWO_KANA = /^[ぁ-ゖー]{2}$/;
// Japanese has no spaces, but a run of kanji, katakana or Latin letters is usually a noun.
const SCRIPT_RUNS = /[一-鿿々]{2,}|[一-鿿](?=[はがをにのへ])|[ァ-ヶ][ァ-ヶー]+|[a-z][a-z-]+|\d+/gi;
// These end many phrases, so they say little about which one is meant.
const REQUEST_ENDING =
  /^(.+?)[はがをにへで]?(ください|下さい|ちょうだい|お願い|おねがい|欲しい|ほしい|[行い]きたい|したい|どこ|あります|もらえます|できます|です)(?:します|です)?か?$/;
const INFLECTION = /(?:し|っ|ら?れ)?(?:ました|ません|ます|ている|てる|たい|ない|[たていくるう])$/;

function createTerms(type, texts) {
  return texts.map((text) => ({ text, type, ...TERM_TYPES[type] }));
}

export function listBigramTerms(text) {
  const bigrams = Array.from({ length: text.length - 1 }, (_, index) =>
    text.slice(index, index + 2),
  );
  return createTerms('bigram', bigrams);
}

// Two kana occur by chance inside other words, so they count only at the start.
function listVocabularyWords(text, vocabulary) {
  const words = [];
  for (let start = 0; start < text.length; start += 1) {
    const maxEnd = Math.min(text.length, start + MAX_VOCABULARY_WORD_LENGTH);
    for (let end = start + 2; end <= maxEnd; end += 1) {
      const word = text.slice(start, end);
      if (vocabulary.has(word) && (start === 0 || !TWO_KANA.test(word))) words.push(word);
    }
  }
  return words;
}

function listTokenTerms(token, vocabulary) {
  const text = normalizeSearchText(token);
  if (!JAPANESE.test(text)) return createTerms('word', [text]);

  const [, topic = text, ending = ''] = text.match(REQUEST_ENDING) ?? [];
  const stem = topic.replace(INFLECTION, '');
  const scriptRuns = (token.match(SCRIPT_RUNS) ?? []).map(normalizeSearchText);
  return [
    ...createTerms('noun', scriptRuns),
    ...createTerms('word', [text, topic, ...listVocabularyWords(topic, vocabulary)]),
    ...createTerms('stem', ONE_KANA.test(stem) ? [] : [stem]),
    ...createTerms('kanji', topic.match(KANJI) ?? []),
    ...createTerms('ending', [ending]),
    ...listBigramTerms(topic),
  ];
}

/**
 * Splits `query` into distinct `{ text, type, weight, isWord }` terms. Words find phrases; single kanji
 * and bigrams rank them, and match an inflected form such as 盗まれた with 盗まれました.
 */
export function listQueryTerms(query, vocabulary) {
  const terms = [
    ...createTerms('word', [normalizeSearchText(query)]),
    ...query.split(' ').flatMap((token) => listTokenTerms(token, vocabulary)),
  ];
  const texts = terms.map((term) => term.text);
  return terms.filter(({ text }, index) => text !== '' && texts.indexOf(text) === index);
}
