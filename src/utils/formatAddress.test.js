import { formatAddress } from './formatAddress';

it.each([
  [
    'FR',
    { street: 'Rue des Lilas', postcode: '75019', city: 'Paris' },
    '12 Rue des Lilas, 75019 Paris',
  ],
  ['DE', { street: 'Torstraße', postcode: '10119', city: 'Berlin' }, 'Torstraße 12, 10119 Berlin'],
  ['US', { street: 'Kalia Road', city: 'Honolulu', state: 'HI' }, '12 Kalia Road, Honolulu, HI'],
  ['GB', { street: 'Strand', city: 'London', postcode: 'WC2R' }, '12 Strand, London WC2R'],
  ['KR', { street: '을지로', district: '중구', city: '서울' }, '서울 중구 을지로 12'],
  ['CN', { street: '南京东路', city: '上海市', state: '上海市' }, '上海市南京东路12号'],
  ['TW', { street: '松壽路', district: '信義區', city: '臺北市' }, '臺北市信義區松壽路12號'],
])('writes an address in the order used in %s', (countryCode, parts, expected) => {
  expect(formatAddress({ countryCode, houseNumber: '12', ...parts })).toBe(expected);
});

it.each(['FR', 'DE', 'US', 'KR', 'CN', undefined])('omits absent parts in %s', (countryCode) => {
  expect(formatAddress({ countryCode, city: 'City' })).toBe('City');
});
