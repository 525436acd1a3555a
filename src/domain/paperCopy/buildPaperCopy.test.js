import {
  buildDietProfile,
  buildPlace,
  buildStay,
  buildTrip,
} from '../../../dev/fixtures/factories';
import { bangkokTrip } from '../../../dev/fixtures/sampleTrips';
import { ALLERGEN_IDS, getFood } from '../../data/allergens';
import { COUNTRY_CODES } from '../../data/countries';
import { getFoodName } from '../allergy/foodNames';
import { buildPaperCopy, countBlankFields, formatPdfFileName } from './buildPaperCopy';

const joinCardText = (card) =>
  card.blocks.flatMap((block) => block.lines.map((line) => line.text)).join('\n');

function buildTripThrough([destinationCode, ...otherCodes], profile = { items: ['egg'] }) {
  return buildTrip({
    destinationCode,
    stays: otherCodes.map((countryCode) => buildStay({ countryCode })),
    dietProfiles: [buildDietProfile(profile)],
  });
}

describe('buildPaperCopy', () => {
  it('lists the destination and the country of each stay and place once', () => {
    const trip = buildTrip({
      stays: [buildStay(), buildStay({ countryCode: 'BE' })],
      places: [buildPlace({ countryCode: 'BE' }), buildPlace({ countryCode: 'NL' })],
    });

    expect(buildPaperCopy(trip).countryCodes).toEqual(['FR', 'BE', 'NL']);
  });

  it.each([
    [
      ['FR', 'BE', 'CH'],
      ['fr', 'nl', 'de', 'it'],
    ],
    [
      ['CN', 'HK'],
      ['zh-Hans', 'yue'],
    ],
    [['CA'], ['en', 'fr']],
  ])('gives a trip through %j allergy cards in %j', (countryCodes, expectedLanguageCodes) => {
    const { allergyCards } = buildPaperCopy(buildTripThrough(countryCodes));

    expect(allergyCards.map((card) => card.languageCode)).toEqual(expectedLanguageCodes);
  });

  it('has no allergy or wallet card for a profile without restrictions', () => {
    expect(buildPaperCopy(buildTripThrough(['FR'], {}))).toMatchObject({
      allergyCards: [],
      walletCards: [],
    });
  });
});

describe.each(COUNTRY_CODES)('each side of a wallet card for %s', (countryCode) => {
  const profile = { items: ALLERGEN_IDS, freeText: 'dragon fruit', severity: 'severe' };
  const { walletCards } = buildPaperCopy(buildTripThrough([countryCode], profile));
  const sides = walletCards.flatMap(({ front, back }) => [front, back]);

  it('names every restriction in its language', () => {
    expect.hasAssertions();
    for (const side of sides) {
      const names = ALLERGEN_IDS.map((id) => getFoodName(getFood(id), side.languageCode));
      const text = joinCardText(side);
      expect([...names, profile.freeText].filter((name) => !text.includes(name))).toEqual([]);
    }
  });

  it('starts with the life-threatening line in its language', () => {
    expect.hasAssertions();
    for (const { blocks, languageCode } of sides) {
      expect(blocks[0]).toMatchObject({ type: 'alert', lines: [{ languageCode }] });
    }
  });
});

describe('countBlankFields', () => {
  it('counts a field that is missing on three cards once', () => {
    const trip = {
      ...bangkokTrip,
      stays: [{ ...bangkokTrip.stays[0], name: null, localName: null }],
    };

    expect(countBlankFields(buildPaperCopy(trip))).toBe(1);
  });
});

describe('formatPdfFileName', () => {
  it('names the destination and the first day', () => {
    expect(formatPdfFileName(buildTrip({ destinationCode: 'KR' }))).toBe(
      'tabifuda-south-korea-2027-05-03.pdf',
    );
  });
});
