import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import templates from '../../data/cardTemplates/help.json';
import { COUNTRY_CODES, getCountry } from '../../data/countries';
import { LANGUAGE_CODES } from '../../data/languages';
import { buildCard } from './buildCard';
import { buildUrgentHelpCards } from './buildHelpCard';

const listPrimaryTexts = (card) =>
  card.blocks
    .flatMap(({ lines }) => lines)
    .filter(({ role }) => role === 'primary')
    .map(({ text }) => text);

const buildTopicCard = (topic, countryCode, languageCode) =>
  buildCard(null, { kind: 'help', topic, countryCode }, languageCode);

function buildReactionCard(profileOverrides) {
  const profile = buildDietProfile({ items: ['egg'], severity: 'severe', ...profileOverrides });
  const ref = { kind: 'help', topic: 'allergicReaction', countryCode: 'CN', rowId: profile.id };
  return buildCard(buildTrip({ dietProfiles: [profile] }), ref, 'en');
}

describe('help card templates', () => {
  const listKeys = (languageCode) =>
    Object.keys(templates.find(({ lang }) => lang === languageCode).labels);

  it.each(LANGUAGE_CODES)('has every Japanese label in %s', (languageCode) => {
    expect(listKeys(languageCode)).toEqual(listKeys('ja'));
  });
});

describe.each(['police', 'ambulance'])('%s card', (topic) => {
  it.each(COUNTRY_CODES)('shows the number of %s under the request', (countryCode) => {
    expect(listPrimaryTexts(buildTopicCard(topic, countryCode))[1]).toBe(
      getCountry(countryCode).emergency[topic],
    );
  });

  it('defaults to the language of the country', () => {
    expect(buildTopicCard(topic, 'KR').title.languageCode).toBe('ko');
  });

  it('names the country of the number', () => {
    expect(buildTopicCard(topic, 'HK').blocks[1].lines.map(({ text }) => text)).toEqual([
      '999',
      'Hong Kong',
    ]);
  });

  it('adds a general number that differs', () => {
    expect(listPrimaryTexts(buildTopicCard(topic, 'FR')).at(-1)).toBe('112');
  });

  it('shows a shared number once', () => {
    expect(listPrimaryTexts(buildTopicCard(topic, 'US')).slice(1)).toEqual(['911']);
  });
});

describe('passport cards', () => {
  it.each([
    ['passportLost', 'loss'],
    ['passportStolen', 'theft'],
  ])('%s asks for a report of the %s', (topic, expected) => {
    expect(listPrimaryTexts(buildTopicCard(topic, 'US'))[1]).toContain(expected);
  });

  it.each([
    ['FR', 'embassy or consulate'],
    ['HK', 'Consulate-General'],
    ['TW', 'Exchange Association'],
  ])('in %s names the %s', (countryCode, expected) => {
    expect(listPrimaryTexts(buildTopicCard('passportLost', countryCode, 'en')).at(-1)).toContain(
      expected,
    );
  });
});

describe('allergic reaction card', () => {
  it.each([
    ['self', 'I am having a severe allergic reaction.'],
    ['child', 'This person is having a severe allergic reaction.'],
  ])('for personType %s opens with "%s"', (personType, expected) => {
    expect(buildReactionCard({ personType }).title.text).toBe(expected);
  });

  it('asks for an ambulance with its number', () => {
    expect(listPrimaryTexts(buildReactionCard()).slice(1, 3)).toEqual([
      'Please call an ambulance.',
      '120',
    ]);
  });

  it('names only the severe allergens', () => {
    const card = buildReactionCard({
      items: ['peanut', 'egg'],
      severityOverrides: { egg: 'avoid' },
    });

    expect(listPrimaryTexts(card).slice(3)).toEqual(['Peanuts']);
  });

  it('gives the examples of an allergen group', () => {
    const { lines } = buildReactionCard({ items: ['shellfish'] }).blocks.at(-1);

    expect(lines.map(({ text }) => text)).toContainEqual(expect.stringContaining('octopus'));
  });

  it('prints severe free text as typed', () => {
    expect(listPrimaryTexts(buildReactionCard({ freeText: 'Lychee' }))).toContain('Lychee');
  });

  it('flags Japanese free text as unreadable', () => {
    expect(buildReactionCard({ freeText: '人参' }).unreadableFields).toMatchObject([
      { field: 'freeText' },
    ]);
  });

  it('still asks for an ambulance when the profile no longer exists', () => {
    expect(listPrimaryTexts(buildTopicCard('allergicReaction', 'US'))).toContain(
      'Please call an ambulance.',
    );
  });

  it('is offered only for severe profiles', () => {
    const severeProfile = buildDietProfile({ items: ['egg'], severity: 'severe' });
    const trip = buildTrip({
      dietProfiles: [buildDietProfile({ items: ['pork'] }), severeProfile],
    });

    const cards = buildUrgentHelpCards(trip, 'FR').filter(
      ({ ref }) => ref.topic === 'allergicReaction',
    );

    expect(cards.map(({ ref }) => ref.rowId)).toEqual([severeProfile.id]);
  });
});
