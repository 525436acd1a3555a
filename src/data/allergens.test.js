import { ALLERGEN_IDS, getFood, MANDATORY_ALLERGEN_IDS } from './allergens';
import allergens from './allergens.json';
import templates from './cardTemplates/allergy.json';
import ingredients from './ingredients.json';
import { LANGUAGE_CODES } from './languages';

const splitIds = (text) => text.trim().split(/\s+/);

const JAPAN_MANDATORY_IDS = splitIds('egg milk wheat shrimp crab buckwheat peanut walnut cashew');
const REQUIRED_IDS = {
  'Japan recommends labelling': splitIds(`
    almond abalone squid salmon_roe orange kiwi beef sesame salmon mackerel soybean chicken banana
    pistachio pork macadamia peach yam apple gelatin`),
  'the EU labels': splitIds(`
    gluten crustaceans egg fish peanut soybean milk tree_nuts celery mustard sesame sulphites lupin
    molluscs`),
  'the US labels': splitIds('milk egg fish crustaceans tree_nuts peanut wheat soybean sesame'),
};
const foods = [...allergens, ...ingredients];

describe('allergens', () => {
  it('start with the nine that Japan requires on labels', () => {
    expect(ALLERGEN_IDS.slice(0, 9)).toEqual(JAPAN_MANDATORY_IDS);
    expect(MANDATORY_ALLERGEN_IDS).toEqual(JAPAN_MANDATORY_IDS);
  });

  it.each(Object.entries(REQUIRED_IDS))('include every item that %s', (listName, expectedIds) => {
    expect(ALLERGEN_IDS).toEqual(expect.arrayContaining(expectedIds));
  });

  it('share no id with each other or with an ingredient', () => {
    expect(new Set(foods.map((food) => food.id)).size).toBe(foods.length);
  });

  it('name exactly the bundled ingredients, besides other allergens', () => {
    const referencedIds = allergens
      .flatMap(({ exampleIds = [], hiddenSourceIds = [] }) => [...exampleIds, ...hiddenSourceIds])
      .filter((id) => !ALLERGEN_IDS.includes(id));

    expect(new Set(referencedIds)).toEqual(new Set(ingredients.map(({ id }) => id)));
  });

  it.each([...new Set([...JAPAN_MANDATORY_IDS, ...REQUIRED_IDS['the EU labels']])])(
    'give %s its hidden sources',
    (id) => {
      expect(getFood(id).hiddenSourceIds.length).toBeGreaterThan(0);
    },
  );

  it('give each diet, and nothing else, a sentence of exclusions', () => {
    expect(allergens.filter(({ exclusions }) => exclusions)).toEqual(
      allergens.filter(({ group }) => group === 'diets'),
    );
  });

  it.each(LANGUAGE_CODES)('have distinct names in %s', (languageCode) => {
    const names = allergens.map(({ translations }) => translations[languageCode]);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it.each([
    ['en', /shrimp.*crab.*molluscs/],
    ['fr', /mollusques.*crevettes.*crabe/],
    ['nl', /weekdieren.*garnalen.*krab/],
    ['de', /Weichtiere.*Garnelen.*Krabben/],
    ['it', /molluschi.*gamberi.*granchio/],
    ['es', /gambas.*cangrejo.*moluscos/],
    ['zh-Hans', /虾.*蟹.*贝/],
    ['zh-Hant', /蝦.*蟹.*貝/],
    ['yue', /蝦.*蟹.*貝/],
    ['ko', /새우.*게.*조개/],
    ['th', /กุ้ง.*ปู.*หอย/],
    ['vi', /Tôm.*cua.*sò/],
  ])('spell out shellfish as shrimp, crab and molluscs in %s', (languageCode, expectedPattern) => {
    expect(getFood('shellfish').translations[languageCode]).toMatch(expectedPattern);
  });
});

describe('allergy card text', () => {
  it.each(LANGUAGE_CODES)('has every food and diet sentence in %s', (languageCode) => {
    const records = [...foods, ...allergens.flatMap(({ exclusions }) => exclusions ?? [])];

    expect(records.filter(({ translations }) => !translations[languageCode])).toEqual([]);
  });

  it.each(LANGUAGE_CODES)('has every label, with its placeholders, in %s', (languageCode) => {
    function listPlaceholders(code) {
      const { labels } = templates.find(({ lang }) => lang === code);
      return Object.entries(labels).map(([key, text]) => [key, text.match(/\{\w+\}/g)]);
    }

    expect(listPlaceholders(languageCode)).toEqual(listPlaceholders('ja'));
  });
});
