import allergens from './allergens.json';
import ingredients from './ingredients.json';

// Ingredients cannot be picked. Cards name them as examples or hidden sources of an allergen.
const foodsById = new Map([...allergens, ...ingredients].map((food) => [food.id, food]));

export const ALLERGEN_IDS = allergens.map((allergen) => allergen.id);

/** The allergens that Japanese food labels must declare. */
export const MANDATORY_ALLERGEN_IDS = allergens
  .filter((allergen) => allergen.group === 'mandatory')
  .map((allergen) => allergen.id);

/** Returns the allergen or ingredient `id`. An unknown `id` names itself, so no card omits it. */
export function getFood(id) {
  return foodsById.get(id) ?? { id, ja: id, translations: { en: id.replaceAll('_', ' ') } };
}
