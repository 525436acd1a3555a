import { getPhrase, listScenePhrases, SCENES } from '../../data/phrases';
import { foldForSearch } from '../../utils/normalizeText';

const IN_WORD_PUNCTUATION = /[-'’]/g;
const PUNCTUATION = /[ .,!?¿¡:;"()/。、・「」〜~]+/g;
const SPACES_AT_LINE_ENDS = /^ | $/gm;
// Control characters, which no query can contain.
const FIELD_SEPARATOR = '\x1F';
const ENTRY_SEPARATOR = '\x1E';
const KIND_WEIGHTS = { say: 1, hear: 0.82 };
const POSITION_PENALTY = 0.04;

// These let a query such as レストラン 予約 name its scene.
const SCENE_WORDS = {
  basics: ['基本'],
  immigration: ['入国審査', 'にゅうこくしんさ', 'イミグレ'],
  hotel: ['ホテル'],
  taxi: ['タクシー'],
  transport: ['交通', 'こうつう', '移動'],
  restaurant: ['レストラン', '食事', 'しょくじ'],
  shopping: ['買い物', 'かいもの', 'ショッピング'],
  health: ['病院', 'びょういん', '体調'],
  emergency: ['緊急', 'きんきゅう', 'トラブル'],
};

const indexesByLanguage = new Map();

/** Folds `text` and removes its punctuation. The index and every query pass through it. */
export function normalizeSearchText(text) {
  return foldForSearch(text)
    .replace(IN_WORD_PUNCTUATION, '')
    .replace(PUNCTUATION, ' ')
    .replace(SPACES_AT_LINE_ENDS, '');
}

// An answer that no scene lists is found through the question that expands to it.
function listReplyValues(phrase) {
  const replies = phrase.kind === 'hear' ? phrase.replies.map(getPhrase) : [];
  return replies
    .filter((reply) => reply.isReplyOnly)
    .flatMap((reply) => [reply.ja, reply.reading, reply.translations.en.text, ...reply.synonyms]);
}

// Each value stands between two line breaks, which mark its start and its end.
function serializeFields(phrase, languageCode) {
  const { ja, reading, synonyms, translations, scene } = phrase;
  return [
    [ja, reading],
    synonyms,
    [translations.en.text, translations[languageCode].text],
    [...SCENE_WORDS[scene], ...listReplyValues(phrase)],
  ]
    .map((values) => `${FIELD_SEPARATOR}\n${values.join('\n')}\n`)
    .join('');
}

// A scene lists its most common phrases first, and travellers mostly search for something to say.
function getPhraseWeight(phrase, indexInScene) {
  return KIND_WEIGHTS[phrase.kind] - POSITION_PENALTY * Math.log2(1 + indexInScene);
}

function buildPhraseIndex(languageCode) {
  const phrases = SCENES.flatMap(listScenePhrases);
  const weights = SCENES.flatMap((scene) => listScenePhrases(scene).map(getPhraseWeight));
  // One pass over all the text is faster than one for each of its thousands of values.
  const allText = normalizeSearchText(
    phrases.map((phrase) => serializeFields(phrase, languageCode) + ENTRY_SEPARATOR).join(''),
  );
  const entries = allText.split(ENTRY_SEPARATOR, phrases.length).map((text, index) => {
    const [, meaning, synonyms, translation, context] = text.split(FIELD_SEPARATOR);
    const fields = { meaning, synonyms, translation, context };
    return { phrase: phrases[index], weight: weights[index], fields, allText: text };
  });
  const vocabulary = new Set(entries.flatMap((entry) => entry.fields.synonyms.split('\n')));
  return { entries, allText, vocabulary };
}

/** Returns the normalized text of every listed phrase. The first call for a language builds it. */
export function getPhraseIndex(languageCode) {
  if (!indexesByLanguage.has(languageCode))
    indexesByLanguage.set(languageCode, buildPhraseIndex(languageCode));
  return indexesByLanguage.get(languageCode);
}
