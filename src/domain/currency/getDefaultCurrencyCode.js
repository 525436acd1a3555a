import { getCountry } from '../../data/countries';

/** Returns the currency of `countryCode`, or the US dollar when `countryCode` is null. */
export function getDefaultCurrencyCode(countryCode) {
  return getCountry(countryCode)?.currency ?? 'USD';
}
