import { listAirports } from './airports';
import { COUNTRY_CODES } from './countries';
import { getDefaultLanguageCode } from './languages';

const airports = listAirports();

it('names at least 220 airports and their cities in Japanese', () => {
  expect(airports.filter(({ nameJa, cityJa }) => nameJa && cityJa).length).toBeGreaterThanOrEqual(
    220,
  );
});

it.each(COUNTRY_CODES)('has an airport in %s', (countryCode) => {
  expect(airports).toContainEqual(expect.objectContaining({ countryCode }));
});

it('has a localName for each airport of a destination whose first language is not English', () => {
  const unnamedAirports = airports.filter(
    ({ countryCode, localName }) => getDefaultLanguageCode(countryCode) !== 'en' && !localName,
  );

  expect(unnamedAirports).toEqual([]);
});

it.each(['code', 'nameJa', 'localName'])('has no duplicate %s', (field) => {
  const values = airports.map((airport) => airport[field]).filter(Boolean);

  expect(values).toEqual([...new Set(values)]);
});
