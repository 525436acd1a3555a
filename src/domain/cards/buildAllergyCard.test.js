import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import { getFood } from '../../data/allergens';
import { buildAllergyCard } from './buildAllergyCard';
import { buildCards, buildTripCard } from './buildCards';

const LIFE_THREATENING = 'This can be life-threatening.';

function buildCardIn(destinationCode, profileValues, languageCode) {
  const profile = buildDietProfile(profileValues);
  return buildAllergyCard(buildTrip({ destinationCode }), profile, languageCode);
}

function buildAllergyCards(trip, countryCode) {
  return buildCards(trip, undefined, countryCode).filter((card) => card.type === 'allergy');
}

const listTexts = (lines) => lines.map((line) => line.text);
const getCardText = (card) =>
  card.blocks.flatMap(({ label, lines }) => listTexts([...label, ...lines])).join('\n');
const listItemBlocks = (card) => card.blocks.filter((block) => block.type === 'item');

afterEach(() => jest.restoreAllMocks());

describe('sentences', () => {
  it.each([
    ['self', 'severe', 'I am allergic to these foods.'],
    ['child', 'severe', 'My child is allergic to these foods.'],
    ['companion', 'severe', 'The person with me is allergic to these foods.'],
    ['self', 'avoid', 'I cannot eat the following.'],
    ['child', 'avoid', 'My child cannot eat the following.'],
    ['companion', 'avoid', 'The person with me cannot eat the following.'],
  ])('for %s and %s start with "%s"', (personType, severity, expectedSentence) => {
    const card = buildCardIn('US', { personType, severity, items: ['egg'] });

    const statement = card.blocks.find((block) => block.type === 'statement');

    expect(statement.lines[0].text).toBe(expectedSentence);
  });

  it('claim no allergy or danger for avoided foods', () => {
    const card = buildCardIn('FR', { items: ['pork', 'gluten_free'], freeText: 'durian' });

    expect(getCardText(card)).not.toMatch(/allerg|danger|life|アレルギー/i);
  });

  it('warn about sauces, stock, oil and utensils for a severe item', () => {
    const card = buildCardIn('US', { items: ['kiwi'], severity: 'severe' });

    expect(getCardText(card)).toMatch(/sauce or stock.*oil or utensils/);
  });

  it('name tree nuts "fruits à coque" in France', () => {
    const [item] = listItemBlocks(buildCardIn('FR', { items: ['tree_nuts'] }));

    expect(item.lines[0].text).toBe('Fruits à coque');
  });
});

describe('severity', () => {
  const mixedProfile = { items: ['pork', 'egg'], severityOverrides: { egg: 'severe' } };

  it('puts severe items first', () => {
    const items = listItemBlocks(buildCardIn('US', mixedProfile));

    expect(items.map((item) => item.lines[0].text)).toEqual(['Eggs', 'Pork']);
  });

  it('labels only the severe items of a card with both severities', () => {
    const items = listItemBlocks(buildCardIn('US', mixedProfile));

    expect(items.map((item) => item.label[0]?.text)).toEqual(['Life-threatening', undefined]);
  });

  it.each([
    ['vegetarian', false],
    ['vegan', false],
    ['halal', false],
    ['kosher', false],
    ['gluten_free', true],
    ['lactose_free', true],
  ])('of the diet %s in a severe profile gives isSevere %s', (itemId, expectedIsSevere) => {
    const card = buildCardIn('US', { items: [itemId], severity: 'severe' });

    expect(card.isSevere).toBe(expectedIsSevere);
  });
});

describe('hidden sources', () => {
  it.each([
    ['shrimp', 'TH', 'กะปิ'],
    ['fish', 'VN', 'nước mắm'],
    ['oyster', 'HK', '蠔油'],
    ['buckwheat', 'FR', 'galettes'],
    ['buckwheat', 'KR', '냉면'],
  ])('of %s in %s include %s', (itemId, countryCode, expectedSource) => {
    const card = buildCardIn(countryCode, { items: [itemId], severity: 'severe' });

    expect(getCardText(card)).toContain(expectedSource);
  });

  it('leave out the dishes of another cuisine', () => {
    const card = buildCardIn('FR', { items: ['buckwheat'], severity: 'severe' });

    expect(getCardText(card)).not.toContain('naengmyeon');
  });

  it('are named once when two items share them', () => {
    const card = buildCardIn('US', { items: ['shrimp', 'fish'], severity: 'severe' });

    expect(getCardText(card).match(/fish sauce/g)).toHaveLength(1);
  });
});

describe('diets', () => {
  it('say what they exclude', () => {
    expect(getCardText(buildCardIn('TH', { items: ['halal'] }))).toContain('not use pork');
  });

  it('are not drawn as a forbidden item', () => {
    expect(listItemBlocks(buildCardIn('TH', { items: ['halal'] }))).toEqual([]);
  });
});

describe('free text', () => {
  it('follows "I also cannot eat" as typed', () => {
    const card = buildCardIn('US', { items: ['egg'], freeText: '{foods} <b>&' });

    expect(getCardText(card)).toMatch(/I also cannot eat the following\.\n.*\n\{foods\} <b>&/);
  });

  it('in kanji is flagged as unreadable even in China', () => {
    const card = buildCardIn('CN', { freeText: '人参' });

    expect(card.unreadableFields).toMatchObject([{ field: 'freeText' }]);
  });
});

describe('languages', () => {
  it.each([
    ['CH', undefined, ['de', 'en', 'fr', 'it', 'ja']],
    ['BE', 'nl', ['nl', 'en', 'fr', 'ja']],
    ['HK', undefined, ['yue', 'en', 'ja']],
    ['TH', 'en', ['en', 'th', 'ja']],
  ])('in %s with %s chosen are ordered %j', (countryCode, languageCode, expectedCodes) => {
    const [item] = listItemBlocks(buildCardIn(countryCode, { items: ['egg'] }, languageCode));

    expect(item.lines.map((line) => line.languageCode)).toEqual(expectedCodes);
  });

  it('fall back to English for an item without a translation', () => {
    jest.replaceProperty(getFood('egg'), 'translations', { en: 'Eggs' });

    const [item] = listItemBlocks(buildCardIn('TH', { items: ['egg'] }));

    expect(item.lines).toMatchObject([{ role: 'primary', text: 'Eggs' }, { role: 'gloss' }]);
  });

  it('fall back to the id of an unknown item', () => {
    const [item] = listItemBlocks(buildCardIn('TH', { items: ['dragon_fruit'] }));

    expect(item.lines[0].text).toBe('dragon fruit');
  });
});

describe('the allergy cards of a trip', () => {
  it('omit a profile with nothing in it', () => {
    const trip = buildTrip({ dietProfiles: [buildDietProfile({ severity: 'severe' })] });

    expect(buildAllergyCards(trip)).toEqual([]);
  });

  it("never call one person's avoided pork life-threatening for another's allergy", () => {
    const dietProfiles = [
      buildDietProfile({ personType: 'child', items: ['egg', 'buckwheat'], severity: 'severe' }),
      buildDietProfile({ items: ['pork'] }),
    ];

    const [childText, ownText] = buildAllergyCards(buildTrip({ dietProfiles })).map(getCardText);

    expect(childText).toContain(LIFE_THREATENING);
    expect(childText).not.toContain('Pork');
    expect(ownText).toContain('Pork');
    expect(ownText).not.toContain(LIFE_THREATENING);
  });

  it("keep the current country's language when rebuilt from their ref", () => {
    const dietProfiles = [buildDietProfile({ items: ['egg'] })];
    const trip = buildTrip({ destinationCode: 'CN', dietProfiles });

    const [card] = buildAllergyCards(trip, 'HK');

    expect(buildTripCard(trip, card.ref).languageCode).toBe('yue');
  });
});

it("lists the foods before the person's name", () => {
  const card = buildCardIn('US', { personName: 'Haru', items: ['egg'] });

  expect(getCardText(card)).toMatch(/Eggs.*Haru/s);
});
