import { getFood } from '../../data/allergens';
import templates from '../../data/cardTemplates/help.json';
import { getCountry } from '../../data/countries';
import { getDefaultLanguageCode } from '../../data/languages';
import { hasSevereRestriction, selectRestrictions } from '../allergy/severity';
import { createFoodLines, createProfileLine } from './allergyLines';
import { createBlock, createCard, createLiteralLine } from './cardModel';
import { createTemplateReader } from './cardTemplates';

const { createLines } = createTemplateReader(templates);

// Keyed by the type of a country's first mission: Hong Kong and Taiwan have no embassy.
const REPORT_PURPOSE_KEYS = {
  embassy: 'forEmbassy',
  consulateGeneral: 'forConsulateGeneral',
  representativeOffice: 'forRepresentativeOffice',
};

/** Creates the block with the number of `serviceId`, and one for the general number if it differs. */
function createNumberBlocks(serviceId, { countryCode, languageCode }) {
  const { emergency, nameEn } = getCountry(countryCode);
  const createNumberLine = (id) => createLiteralLine('primary', emergency[id], 'en');
  // The country's name lets a bystander see when the card was opened across a border.
  const serviceLines = [createNumberLine(serviceId), createLiteralLine('detail', nameEn, 'en')];
  const blocks = [createBlock('hero', serviceLines, createLines(serviceId, languageCode))];

  if (emergency.general && emergency.general !== emergency[serviceId]) {
    blocks.push(
      createBlock('field', [createNumberLine('general')], createLines('general', languageCode)),
    );
  }
  return blocks;
}

function createCallBlocks(requestKey, serviceId, context) {
  return [
    createBlock('hero', createLines(requestKey, context.languageCode)),
    ...createNumberBlocks(serviceId, context),
  ];
}

function createAllergenBlocks(context) {
  const { profile, languageCode } = context;
  const { items, freeText } = selectRestrictions(profile, 'severe');
  const linesByFood = items.map((itemId) => createFoodLines(getFood(itemId), [languageCode]));
  if (freeText) linesByFood.push([createProfileLine('primary', 'freeText', context)]);
  const label = createLines('severeAllergens', languageCode);
  return linesByFood.map((lines, index) => createBlock('field', lines, index === 0 ? label : []));
}

function createAmbulanceBlocks(context) {
  const { countryCode, otherCountryCode, languageCode } = context;
  if (!otherCountryCode) return createNumberBlocks('ambulance', context);

  const lines = [otherCountryCode, countryCode]
    .map(getCountry)
    .map(({ nameEn, emergency }) =>
      createLiteralLine('primary', `${nameEn}: ${emergency.ambulance}`, 'en'),
    );
  return [createBlock('field', lines, createLines('ambulance', languageCode))];
}

function createReactionBlocks(context) {
  const { profile, languageCode } = context;
  const reactionKey = profile?.personType === 'self' ? 'selfReaction' : 'otherReaction';
  return [
    createBlock('alert', createLines(reactionKey, languageCode)),
    createBlock('statement', createLines('callAmbulance', languageCode)),
    ...createAmbulanceBlocks(context),
    ...(profile && hasSevereRestriction(profile) ? createAllergenBlocks(context) : []),
  ];
}

function createPassportBlocks(statementKey, requestKey, { countryCode, languageCode }) {
  const purposeKey = REPORT_PURPOSE_KEYS[getCountry(countryCode).missions[0].type];
  return [
    createBlock('hero', createLines(statementKey, languageCode)),
    createBlock('statement', createLines(requestKey, languageCode)),
    createBlock('note', createLines(purposeKey, languageCode)),
  ];
}

const BLOCK_BUILDERS = {
  police: (context) => createCallBlocks('callPolice', 'police', context),
  ambulance: (context) => createCallBlocks('callAmbulance', 'ambulance', context),
  allergicReaction: createReactionBlocks,
  passportLost: (context) => createPassportBlocks('passportLost', 'lossReport', context),
  passportStolen: (context) => createPassportBlocks('passportStolen', 'theftReport', context),
};

/**
 * `ref` is `{ kind: 'help', topic, countryCode }`. For `allergicReaction` it also has a diet
 * profile's `rowId` and, on a day when the trip crosses a border, `otherCountryCode`.
 */
export function buildHelpCard(trip, ref, requestedLanguageCode) {
  const { topic, countryCode, otherCountryCode, rowId } = ref;
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const profile = trip?.dietProfiles.find(({ id }) => id === rowId);
  const blocks = BLOCK_BUILDERS[topic]({ profile, countryCode, otherCountryCode, languageCode });

  return createCard({
    ref,
    type: 'help',
    countryCode,
    languageCode,
    row: profile,
    title: blocks[0].lines[0],
    blocks,
  });
}

/** Builds the cards that ask someone to call for help, with one per severe diet profile of `trip`. */
export function buildUrgentHelpCards(trip, countryCode) {
  const severeProfiles = trip?.dietProfiles.filter(hasSevereRestriction) ?? [];
  return [
    { topic: 'police' },
    { topic: 'ambulance' },
    ...severeProfiles.map((profile) => ({ topic: 'allergicReaction', rowId: profile.id })),
  ].map((subject) => buildHelpCard(trip, { kind: 'help', countryCode, ...subject }));
}

export function buildPassportHelpCards(countryCode) {
  return ['passportLost', 'passportStolen'].map((topic) =>
    buildHelpCard(null, { kind: 'help', countryCode, topic }),
  );
}
