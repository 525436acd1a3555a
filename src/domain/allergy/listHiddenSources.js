import { getFood } from '../../data/allergens';

/**
 * Returns the foods that often contain any of `itemIds`, each once. A regional food, such as
 * naengmyeon, is listed only when one of `languageCodes` is spoken where it is served.
 */
export function listHiddenSources(itemIds, languageCodes) {
  const sourceIds = new Set(itemIds.flatMap((itemId) => getFood(itemId).hiddenSourceIds ?? []));
  return [...sourceIds]
    .map(getFood)
    .filter(
      ({ cuisineLanguageCodes }) =>
        !cuisineLanguageCodes || cuisineLanguageCodes.some((code) => languageCodes.includes(code)),
    );
}
