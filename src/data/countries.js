import countries from './countries.json';

const countriesByCode = new Map(countries.map((country) => [country.code, country]));

export const COUNTRY_CODES = countries.map((country) => country.code);

export function getCountry(countryCode) {
  return countriesByCode.get(countryCode);
}
