import { getFood } from '../../data/allergens';
import { getCountry } from '../../data/countries';
import { getDefaultLanguageCode } from '../../data/languages';
import { getFoodName } from '../allergy/foodNames';
import { listHiddenSources } from '../allergy/listHiddenSources';
import {
  hasRestriction,
  hasSevereRestriction,
  listRestrictionNames,
  selectRestrictions,
} from '../allergy/severity';
import {
  createDietLines,
  createFoodLines,
  createHiddenSourceLines,
  createLabelLines,
  createProfileLine,
  createRecordLines,
  createSentenceLines,
} from './allergyLines';
import { createBlock, createCard, createLiteralLine } from './cardModel';

const isDiet = (food) => Boolean(food.exclusions);

function createNameBlocks(context) {
  if (!context.profile.personName) return [];
  const label = createLabelLines('name', context.languageCodes[0]);
  return [createBlock('field', [createProfileLine('secondary', 'personName', context)], label)];
}

/**
 * Creates the blocks for restrictions of one severity: foods under the sentence `statementKey`,
 * then free text, then diets. `marking` is merged into each block that names a restriction.
 */
function createRestrictionBlocks({ items, freeText }, statementKey, context, marking) {
  const { profile, languageCodes } = context;
  const createStatement = (key) =>
    createBlock('statement', createSentenceLines(`${profile.personType}${key}`, languageCodes));
  const createEntry = (type, lines) => ({ ...createBlock(type, lines), ...marking });
  const foods = items.map(getFood).filter((food) => !isDiet(food));
  const diets = items.map(getFood).filter(isDiet);
  const blocks = [];

  if (foods.length > 0) {
    blocks.push(
      createStatement(statementKey),
      ...foods.map((food) => createEntry('item', createFoodLines(food, languageCodes))),
    );
  }
  if (freeText) {
    blocks.push(
      createStatement(foods.length > 0 ? 'AlsoCannotEat' : statementKey),
      createEntry('item', [createProfileLine('primary', 'freeText', context)]),
      // Free text is neither translated nor read aloud, so this sentence points the reader to it.
      createBlock('note', createSentenceLines('readFreeText', languageCodes)),
    );
  }
  // A diet is not an `item`: beside a prohibition sign, "Halal" would mean the opposite.
  for (const diet of diets) {
    blocks.push(
      createBlock('statement', createDietLines(diet, profile.personType, languageCodes)),
      createEntry('note', createRecordLines(diet.exclusions, languageCodes)),
    );
  }
  return blocks;
}

function createSevereBlocks(context) {
  const { profile, languageCodes } = context;
  const restrictions = selectRestrictions(profile, 'severe');
  // The banner scrolls out of sight, so a card with both severities labels each severe entry.
  const label = hasRestriction(selectRestrictions(profile, 'avoid'))
    ? createLabelLines('severeTag', languageCodes[0])
    : [];
  const blocks = createRestrictionBlocks(restrictions, 'Allergic', context, {
    label,
    isSevere: true,
  });

  const sources = listHiddenSources(restrictions.items, languageCodes);
  if (sources.length > 0)
    blocks.push(createBlock('note', createHiddenSourceLines(sources, languageCodes)));
  return [...blocks, createBlock('note', createSentenceLines('traces', languageCodes))];
}

/** Builds the card of `profile` for use in `countryCode`, or returns null for an empty profile. */
export function buildAllergyCard(
  trip,
  profile,
  requestedLanguageCode,
  countryCode = trip.destinationCode,
) {
  if (!hasRestriction(profile)) return null;

  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const languageCodes = [...new Set([languageCode, ...getCountry(countryCode).languages])];
  const context = { profile, countryCode, languageCodes };
  const isSevere = hasSevereRestriction(profile);
  const avoidedRestrictions = selectRestrictions(profile, 'avoid');
  const blocks = isSevere
    ? [
        createBlock('alert', createSentenceLines('lifeThreatening', languageCodes)),
        ...createSevereBlocks(context),
        ...createRestrictionBlocks(avoidedRestrictions, 'AlsoCannotEat', context),
      ]
    : createRestrictionBlocks(avoidedRestrictions, 'CannotEat', context);
  const names = listRestrictionNames(profile, (food) => getFoodName(food, languageCode));

  return createCard({
    ref: { kind: 'allergy', rowId: profile.id, countryCode },
    type: 'allergy',
    countryCode,
    languageCode,
    isSevere,
    row: profile,
    title: createLiteralLine('primary', names.join(' · '), languageCode),
    // The name follows the foods, so that it never pushes one off the first screen.
    blocks: [
      ...blocks,
      ...createNameBlocks(context),
      createBlock('note', createSentenceLines('question', languageCodes)),
    ],
  });
}
