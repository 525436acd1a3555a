import { COUNTRY_CODES, getCountry } from './countries';

const CALLING_CODES = {
  AT: '43',
  AU: '61',
  BE: '32',
  CA: '1',
  CH: '41',
  CN: '86',
  DE: '49',
  ES: '34',
  FR: '33',
  GB: '44',
  HK: '852',
  IT: '39',
  KR: '82',
  NL: '31',
  SG: '65',
  TH: '66',
  TW: '886',
  US: '1',
  VN: '84',
};

const countries = COUNTRY_CODES.map(getCountry);
const missions = countries.flatMap((country) => country.missions);
const contacts = [...missions, ...countries.flatMap((country) => country.hotlines)];

describe('countries', () => {
  // A second copy of the numbers, so that an accidental edit of the data fails.
  it.each([
    ['NL', '112', '112', '112', '112'],
    ['FR', '17', '15', '18', '112'],
    ['BE', '101', '112', '112', '112'],
    ['DE', '110', '112', '112', '112'],
    ['IT', '112', '112', '112', '112'],
    ['ES', '112', '112', '112', '112'],
    ['AT', '133', '144', '122', '112'],
    ['CH', '117', '144', '118', '112'],
    ['GB', '999', '999', '999', '999'],
    ['US', '911', '911', '911', '911'],
    ['CA', '911', '911', '911', '911'],
    ['AU', '000', '000', '000', '000'],
    ['TW', '110', '119', '119', null],
    ['KR', '112', '119', '119', null],
    ['CN', '110', '120', '119', null],
    ['HK', '999', '999', '999', '999'],
    ['SG', '999', '995', '995', null],
    ['TH', '191', '1669', '199', null],
    ['VN', '113', '115', '114', null],
  ])(
    'gives %s police %s, ambulance %s, fire %s and general %s',
    (code, police, ambulance, fire, general) => {
      expect(getCountry(code).emergency).toEqual({ police, ambulance, fire, general });
    },
  );

  it('has 69 missions with distinct ids', () => {
    expect(new Set(missions.map(({ id }) => id)).size).toBe(69);
  });

  it.each(COUNTRY_CODES)('starts each mission phone of %s with its calling code', (code) => {
    for (const { phone } of getCountry(code).missions.filter((mission) => mission.phone))
      expect(phone).toMatch(new RegExp(`^\\+${CALLING_CODES[code]}\\d{7,11}$`));
  });

  it.each(COUNTRY_CODES)('lists no embassy of %s after its first mission', (code) => {
    expect(
      getCountry(code)
        .missions.slice(1)
        .map(({ type }) => type),
    ).not.toContain('embassy');
  });

  it('grades the verification of every phone', () => {
    for (const { phone, verification } of contacts)
      expect(verification).toMatch(phone ? /^(official|corroborated|singleSource)$/ : /^notFound$/);
  });

  it('writes hours in a form that formatOpeningHours translates', () => {
    for (const { hours } of contacts.filter((contact) => contact.hours))
      expect(hours).toMatch(/^(24 hours|Mon-Fri(,? \d\d:\d\d-\d\d:\d\d)+)$/);
  });

  it('writes every city and note in both interface languages', () => {
    const texts = [
      ...missions.map(({ city }) => city),
      ...contacts.map(({ note }) => note).filter(Boolean),
      ...countries
        .flatMap((country) => [country.emergencyNote, country.lostPassportNote])
        .filter(Boolean),
    ];

    for (const text of texts)
      expect(text).toEqual({ ja: expect.any(String), en: expect.any(String) });
  });
});
