import * as fc from 'fast-check';

import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import { ALLERGEN_IDS, getFood } from '../../data/allergens';
import { COUNTRY_CODES, getCountry } from '../../data/countries';
import { LANGUAGE_CODES } from '../../data/languages';
import { getTranslation } from '../../data/pickLists';
import { PERSON_TYPES, SEVERITIES } from '../schemas/dietProfileSchema';
import { buildAllergyCard } from './buildAllergyCard';

const RUN_OPTIONS = { seed: 20270503, numRuns: 150 };
const CHOSEN_DIET_IDS = ['vegetarian', 'vegan', 'halal', 'kosher'];

const severityArbitrary = fc.constantFrom(...SEVERITIES);
const itemIdArbitrary = fc.oneof(
  fc.constantFrom(...ALLERGEN_IDS),
  fc.constantFrom(...CHOSEN_DIET_IDS, 'gluten_free', 'egg'),
);
const profileArbitrary = fc
  .record({
    personType: fc.constantFrom(...PERSON_TYPES),
    items: fc.oneof(
      fc.uniqueArray(itemIdArbitrary, { maxLength: 2 }),
      fc.shuffledSubarray(ALLERGEN_IDS, { maxLength: 30 }),
    ),
    freeText: fc.option(fc.string({ unit: 'grapheme', minLength: 1 }), { freq: 2 }),
    severity: severityArbitrary,
    severityOverrides: fc.dictionary(itemIdArbitrary, severityArbitrary),
  })
  .filter(({ items, freeText }) => items.length > 0 || freeText !== null)
  .map(buildDietProfile);

function isAnythingSevere({ items, freeText, severity, severityOverrides }) {
  const severities = items
    .filter((itemId) => !CHOSEN_DIET_IDS.includes(itemId))
    .map((itemId) => severityOverrides[itemId] ?? severity);
  return severities.includes('severe') || (freeText !== null && severity === 'severe');
}

describe.each(LANGUAGE_CODES)('any allergy card in %s', (languageCode) => {
  function assertForAnyCard(checkCard) {
    const countryArbitrary = fc.constantFrom(...COUNTRY_CODES);
    fc.assert(
      fc.property(profileArbitrary, countryArbitrary, (profile, destinationCode) => {
        const card = buildAllergyCard(buildTrip({ destinationCode }), profile, languageCode);
        checkCard({ profile, card, lines: card.blocks.flatMap((block) => block.lines) });
      }),
      RUN_OPTIONS,
    );
  }

  it("names every item in that language, English, Japanese and the country's languages", () => {
    assertForAnyCard(({ profile, card, lines }) => {
      for (const code of [languageCode, 'en', 'ja', ...getCountry(card.countryCode).languages]) {
        const texts = lines.filter((line) => line.languageCode === code).map((line) => line.text);
        const expectedTexts = profile.items
          .map(getFood)
          .map((food) => getTranslation(food.exclusions ?? food, code));

        expect(expectedTexts.filter((text) => !texts.includes(text))).toEqual([]);
      }
    });
  });

  it('prints all free text', () => {
    assertForAnyCard(({ profile, lines }) => {
      expect(lines.find((line) => !line.isBundled)?.text ?? null).toBe(profile.freeText);
    });
  });

  it('has the life-threatening line exactly when an item or the free text is severe', () => {
    assertForAnyCard(({ profile, lines }) => {
      const hasLine = lines.some((line) => line.text === 'This can be life-threatening.');

      expect(hasLine).toBe(isAnythingSevere(profile));
    });
  });
});
