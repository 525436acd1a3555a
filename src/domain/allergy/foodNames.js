import { getTranslation } from '../../data/pickLists';

/** Returns the name of `food` in a card or interface language, or in English if it has none. */
export function getFoodName(food, languageCode) {
  return getTranslation(food, languageCode) ?? food.translations.en;
}

/** Returns the name of `food` as it is written in the middle of a sentence. */
export function getInlineFoodName(food, languageCode) {
  const name = getFoodName(food, languageCode);
  // German nouns and abbreviations such as XO keep their capitals.
  if (languageCode === 'de' || /^[A-Z]{2}/.test(name)) return name;
  return name[0].toLowerCase() + name.slice(1);
}
