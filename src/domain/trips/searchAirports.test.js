import { searchAirports, suggestAirports } from './searchAirports';

const listCodes = (airports) => airports.map((airport) => airport.code);

describe('searchAirports', () => {
  it.each([
    ['ｈｎｄ', 'HND'],
    [' cdg ', 'CDG'],
    ['SAN', 'SAN'],
    ['羽田', 'HND'],
    ['はねだ', 'HND'],
    ['ﾅﾘﾀ', 'NRT'],
    ['成田空港', 'NRT'],
    ['関空', 'KIX'],
    ['しゃるるどごーる', 'CDG'],
    ['いんちょん', 'ICN'],
    ['ハワイ', 'HNL'],
    ['パリ　オルリー', 'ORY'],
    ['dusseldorf', 'DUS'],
    ['new york', 'JFK'],
  ])('ranks first for %s the airport %s', (query, expectedCode) => {
    expect(searchAirports(query)[0].code).toBe(expectedCode);
  });

  it('lists every airport of a city', () => {
    expect(listCodes(searchAirports('ソウル'))).toEqual(['ICN', 'GMP']);
  });

  it('offers a code that is not in the table', () => {
    expect(searchAirports('ｂｉｑ')).toEqual([{ code: 'BIQ' }]);
  });

  it.each(['', '・', 'ビアリッツ', '(['])('finds nothing for %j', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });
});

describe('suggestAirports', () => {
  it('lists the most used airports in the order of countryCodes', () => {
    expect(listCodes(suggestAirports(['HK', 'JP'])).slice(0, 3)).toEqual(['HKG', 'HND', 'NRT']);
  });
});
