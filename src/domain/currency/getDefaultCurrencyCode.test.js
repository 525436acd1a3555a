import { getDefaultCurrencyCode } from './getDefaultCurrencyCode';

it.each([
  [null, null, 'USD'],
  ['KR', null, 'KRW'],
  [null, { countryCode: null, currencyCode: 'KRW' }, 'KRW'],
  ['VN', { countryCode: 'VN', currencyCode: 'USD' }, 'USD'],
  ['VN', { countryCode: 'KR', currencyCode: 'USD' }, 'VND'],
  ['VN', { countryCode: null, currencyCode: 'KRW' }, 'VND'],
])(
  'with countryCode %s and currencyChoice %j returns %s',
  (countryCode, currencyChoice, expected) => {
    expect(getDefaultCurrencyCode(countryCode, currencyChoice)).toBe(expected);
  },
);
