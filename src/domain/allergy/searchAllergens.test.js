import allergens from '../../data/allergens.json';
import { findMentionedAllergens, removeAllergenName, searchAllergens } from './searchAllergens';

const listIds = (foods) => foods.map((food) => food.id);
const searchIds = (query) => searchAllergens(query).flatMap((result) => listIds(result.allergens));

describe('searchAllergens', () => {
  it('lists every allergen for an empty query', () => {
    expect(searchIds(' ')).toEqual(listIds(allergens));
  });

  it.each([
    ['蕎麦', 'buckwheat'],
    ['ｴﾋﾞ', 'shrimp'],
    ['ぴーなっつ', 'peanut'],
    ['　ＰＯＲＫ ', 'pork'],
    ['卵アレルギー', 'egg'],
  ])('for %s finds %s', (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it.each(['たま', 'たまｇ', 'たまご'])('keeps egg first at the keystroke %s', (query) => {
    expect(searchIds(query)[0]).toBe('egg');
  });

  it.each([
    ['なっつ', 'tree_nuts'],
    ['いか', 'squid'],
    ['ねぎ', 'spring_onion'],
    ['fish', 'fish'],
  ])('for %s puts the closest match, %s, first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('finds nothing for a food that is not bundled', () => {
    expect(searchAllergens('ドリアン')).toEqual([]);
  });
});

describe('findMentionedAllergens', () => {
  it.each([
    ['玉子', ['egg']],
    ['蕎麦とｴﾋﾞ', ['buckwheat', 'shrimp']],
    ['すいか', ['watermelon']],
    ['shrimp', ['shrimp']],
    ['Eggplant', ['eggplant']],
    ['nutmeg, veggie', []],
    ['', []],
  ])('in "%s" finds %j', (freeText, expectedIds) => {
    expect(listIds(findMentionedAllergens(freeText)).sort()).toEqual(expectedIds);
  });

  it('maps every bundled name and alias to its own allergen alone', () => {
    const ambiguousNames = allergens.flatMap(({ id, ja, aliases, translations }) =>
      [ja, translations.en, ...aliases].filter(
        (name) => listIds(findMentionedAllergens(name)).join() !== id,
      ),
    );

    expect(ambiguousNames).toEqual([]);
  });
});

describe('removeAllergenName', () => {
  it.each([
    ['蕎麦', ''],
    ['蕎麦、durian', 'durian'],
    ['durian, ソバ', 'durian'],
    ['star fruit\nそば\ndurian', 'star fruit\ndurian'],
  ])('turns "%s" into "%s"', (freeText, expectedText) => {
    expect(removeAllergenName(freeText, 'buckwheat')).toBe(expectedText);
  });

  it('keeps an entry that only contains the name', () => {
    expect(removeAllergenName('すもも', 'peach')).toBe('すもも');
  });
});
