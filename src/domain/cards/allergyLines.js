// In this module, `languageCodes` is the card's language followed by the others of its country.
import { getFood } from '../../data/allergens';
import templates from '../../data/cardTemplates/allergy.json';
import { getTranslation } from '../../data/pickLists';
import { getFoodName, getInlineFoodName } from '../allergy/foodNames';
import { createBundledLines, createUserLine } from './cardModel';
import { createTemplateReader } from './cardTemplates';
import { hasJapaneseScript } from './readability';

const { getLabel, createLines } = createTemplateReader(templates);

export { createLines as createLabelLines };

/** Returns text in the card's language, English, the country's other languages and Japanese. */
function createMultilingualLines([languageCode, ...otherCodes], getText) {
  const lines = createBundledLines(languageCode, getText);
  const otherLines = otherCodes
    .filter((code) => code !== 'en' && getText(code))
    .map((code) => ({
      role: 'translation',
      text: getText(code),
      languageCode: code,
      isBundled: true,
    }));
  return [...lines.slice(0, -1), ...otherLines, lines.at(-1)];
}

function formatFoodSentence(key, foods, languageCode) {
  const names = foods.map((food) => getInlineFoodName(food, languageCode));
  return getLabel(key, languageCode, {
    foods: names.join(getLabel('listSeparator', languageCode)),
  });
}

export function createSentenceLines(key, languageCodes) {
  return createMultilingualLines(languageCodes, (code) => getLabel(key, code));
}

/** Creates the lines of a `{ ja, translations }` record. */
export function createRecordLines(record, languageCodes) {
  return createMultilingualLines(languageCodes, (code) => getTranslation(record, code));
}

/** Creates the lines that name `food`. For a group of foods, examples follow each name. */
export function createFoodLines(food, languageCodes) {
  const nameLines = createRecordLines(food, languageCodes);
  if (!food.exampleIds) return nameLines;

  const examples = food.exampleIds.map(getFood);
  return nameLines.flatMap((nameLine) => [
    nameLine,
    {
      ...nameLine,
      role: nameLine.role === 'primary' ? 'detail' : nameLine.role,
      text: formatFoodSentence('including', examples, nameLine.languageCode),
    },
  ]);
}

export function createDietLines(diet, personType, languageCodes) {
  return createMultilingualLines(languageCodes, (code) =>
    getLabel(`${personType}Diet`, code, { diet: getFoodName(diet, code) }),
  );
}

export function createHiddenSourceLines(sources, languageCodes) {
  return createMultilingualLines(languageCodes, (code) =>
    formatFoodSentence('hiddenSources', sources, code),
  );
}

/** Creates the line for the text that the user typed into `field` of `profile`. */
export function createProfileLine(role, field, { profile, countryCode }) {
  return createUserLine(role, profile[field], {
    fieldRef: { name: field, collection: 'dietProfiles', rowId: profile.id, field },
    countryCode,
    isUnreadable: hasJapaneseScript(profile[field]),
  });
}
