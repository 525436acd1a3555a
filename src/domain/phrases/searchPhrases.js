import Fuse from 'fuse.js/basic';

import { normalizeSingleLineText } from '../../utils/normalizeText';
import { removeUnfinishedSyllable } from '../../utils/removeUnfinishedSyllable';
import { convertRomaji } from './convertRomaji';
import { listBigramTerms, listQueryTerms } from './listQueryTerms';
import { getPhraseIndex, normalizeSearchText } from './phraseIndex';
import { rankEntries } from './rankEntries';

const MAX_QUERY_LENGTH = 60;
const MAX_RESULT_COUNT = 40;
const MIN_RELATIVE_SCORE = 0.35;
const FUZZY_CANDIDATE_COUNT = 10;
const MIN_FUZZY_QUERY_LENGTH = 3;
const MAX_FUZZY_QUERY_LENGTH = 24;
const FUSE_OPTIONS = {
  keys: ['allText'],
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};

// Words of the English or target text win over romaji, so that "menu" is not read as めぬ.
function interpretQuery(query, index) {
  const text = normalizeSearchText(query);
  const startsIndexedWord = (word) =>
    index.allText.includes(` ${word}`) || index.allText.includes(`\n${word}`);
  if (text.split(' ').every(startsIndexedWord)) return query;
  return convertRomaji(text, index.allText) ?? removeUnfinishedSyllable(query);
}

// An unknown word such as 腰痛 or 着てみる still matches through its kanji.
function hasDirectMatch(terms, index) {
  const isIndexed = (term) => index.allText.includes(term.text);
  const kanjiTerms = terms.filter((term) => term.type === 'kanji');
  return (
    terms.some((term) => term.isWord && isIndexed(term)) ||
    (kanjiTerms.length > 0 && kanjiTerms.every(isIndexed))
  );
}

function findMatchingEntries(entries, terms) {
  const results = rankEntries(entries, terms).slice(0, MAX_RESULT_COUNT);
  return results
    .filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE)
    .map(({ entry }) => entry);
}

// fuse.js takes several frames over every phrase, so it gets those that share the most bigrams.
function findSimilarEntries(entries, text) {
  if (text.length < MIN_FUZZY_QUERY_LENGTH) return [];
  const candidates = rankEntries(entries, listBigramTerms(text))
    .slice(0, FUZZY_CANDIDATE_COUNT)
    .map(({ entry }) => entry);
  return new Fuse(candidates, FUSE_OPTIONS)
    .search(text.slice(0, MAX_FUZZY_QUERY_LENGTH))
    .map(({ item }) => item);
}

/** Returns the phrases of every scene that match `query`, best first. */
export function searchPhrases(query, languageCode) {
  const typedQuery = normalizeSingleLineText(query).slice(0, MAX_QUERY_LENGTH);
  if (typedQuery === '') return [];

  const index = getPhraseIndex(languageCode);
  const interpretedQuery = interpretQuery(typedQuery, index);
  const terms = listQueryTerms(interpretedQuery, index.vocabulary);
  const entries = hasDirectMatch(terms, index)
    ? findMatchingEntries(index.entries, terms)
    : findSimilarEntries(index.entries, normalizeSearchText(interpretedQuery));
  return entries.map((entry) => entry.phrase);
}
