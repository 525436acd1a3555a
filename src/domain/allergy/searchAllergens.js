import allergens from '../../data/allergens.json';
import { foldForSearch, normalizeSingleLineText } from '../../utils/normalizeText';
import { removeUnfinishedSyllable } from '../../utils/removeUnfinishedSyllable';
import { sortBy } from '../../utils/sortBy';

// One food of a typed list, and the separators after it.
const LIST_ENTRY = /([^、,，､・･/／;；。\n]+)[、,，､・･/／;；。\s]*/g;
const TRAILING_SEPARATORS = /[、,，､・･/／;；\s]+$/;
const LATIN_WORDS = /[a-z]+/g;

function foldText(text) {
  return foldForSearch(normalizeSingleLineText(text));
}

// Spaces around each Latin word keep "egg" from matching "veggie". Japanese has no word breaks.
function delimitLatinWords(text) {
  return text.replace(LATIN_WORDS, ' $& ');
}

const TERMS = allergens.flatMap((allergen) =>
  [allergen.ja, allergen.translations.en, ...allergen.aliases].map((name) => ({
    allergen,
    text: foldText(name),
  })),
);
const TERMS_LONGEST_FIRST = sortBy(TERMS, (term) => -term.text.length);

function getMatchRank(text, query) {
  if (text === query) return 0;
  return text.startsWith(query) ? 1 : 2;
}

/**
 * Returns `[{ group, allergens }]` for the allergens with a name or alias that contains `query`.
 * An exact match comes first, then names that start with `query`.
 */
export function searchAllergens(query) {
  const foldedQuery = removeUnfinishedSyllable(foldText(query));
  const matchingTerms = sortBy(
    TERMS.filter((term) => term.text.includes(foldedQuery)),
    (term) => getMatchRank(term.text, foldedQuery),
  );
  const matches =
    matchingTerms.length > 0
      ? [...new Set(matchingTerms.map((term) => term.allergen))]
      : findMentionedAllergens(query);

  return [...new Set(matches.map((allergen) => allergen.group))].map((group) => ({
    group,
    allergens: matches.filter((allergen) => allergen.group === group),
  }));
}

/** Returns the allergens that `freeText` names. The longest name wins: すいか does not name いか. */
export function findMentionedAllergens(freeText) {
  const mentionedAllergens = new Set();
  let remainingText = delimitLatinWords(foldText(freeText));
  for (const { allergen, text } of TERMS_LONGEST_FIRST) {
    const name = delimitLatinWords(text);
    if (remainingText.includes(name)) {
      mentionedAllergens.add(allergen);
      remainingText = remainingText.replaceAll(name, ',');
    }
  }
  return [...mentionedAllergens];
}

/** Removes the entries of `freeText` that are exactly a name of `allergenId`, and no other text. */
export function removeAllergenName(freeText, allergenId) {
  const names = TERMS.filter((term) => term.allergen.id === allergenId).map((term) => term.text);
  return freeText
    .replace(LIST_ENTRY, (entry, name) => (names.includes(foldText(name)) ? '' : entry))
    .replace(TRAILING_SEPARATORS, '');
}
