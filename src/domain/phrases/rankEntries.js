import { sortBy } from '../../utils/sortBy';

const FIELD_WEIGHTS = { meaning: 1, synonyms: 0.74, translation: 0.7, context: 0.55 };
// A match in a second field, such as a synonym that repeats a word of the meaning, marks the topic.
const OTHER_FIELD_WEIGHT = 0.15;
const SUBSTRING_QUALITY = 0.5;
const WORD_START_QUALITY = 0.3;
const WORD_END_QUALITY = 0.2;
const WHOLE_VALUE_QUALITY = 1.15;
// Whitespace, or the particles and honorific prefixes that stand next to a Japanese word.
const WORD_START_MARKERS = '\n おごはがをにでのとやへ';
const WORD_END_MARKERS = '\n はがをにでのとやへまもし';

function getMatchQuality(field, term) {
  const start = field.indexOf(term.text);
  if (start === -1) return 0;
  if (!term.isWord) return 1;
  if (field.includes(`\n${term.text}\n`)) return WHOLE_VALUE_QUALITY;

  let quality = SUBSTRING_QUALITY;
  if (WORD_START_MARKERS.includes(field[start - 1])) quality += WORD_START_QUALITY;
  if (WORD_END_MARKERS.includes(field[start + term.text.length])) quality += WORD_END_QUALITY;
  return quality;
}

function scoreTerm(fields, term) {
  const meaning = FIELD_WEIGHTS.meaning * getMatchQuality(fields.meaning, term);
  const synonyms = FIELD_WEIGHTS.synonyms * getMatchQuality(fields.synonyms, term);
  const translation = FIELD_WEIGHTS.translation * getMatchQuality(fields.translation, term);
  const context = FIELD_WEIGHTS.context * getMatchQuality(fields.context, term);
  return (
    Math.max(meaning, synonyms, translation, context) +
    OTHER_FIELD_WEIGHT * Math.min(meaning, synonyms)
  );
}

/** Returns `{ entry, score }` for each of `entries` that has one of `terms`, best first. */
export function rankEntries(entries, terms) {
  const scores = new Map();
  for (const term of terms) {
    const matches = entries.filter((entry) => entry.allText.includes(term.text));
    const inverseDocumentFrequency = Math.log(1 + entries.length / matches.length);
    for (const entry of matches) {
      const score = term.weight * inverseDocumentFrequency * scoreTerm(entry.fields, term);
      scores.set(entry, (scores.get(entry) ?? 0) + score);
    }
  }

  const results = Array.from(scores, ([entry, score]) => ({
    entry,
    score: score * entry.weight,
  }));
  return sortBy(results, (result) => -result.score);
}
