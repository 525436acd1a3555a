import { getCountry } from '../../data/countries';

/**
 * Returns the currency of `countryCode`, or the US dollar when `countryCode` is null. The user's last
 * `currencyChoice`, `{ countryCode, currencyCode }`, takes precedence until the country changes.
 */
export function getDefaultCurrencyCode(countryCode, currencyChoice) {
  if (currencyChoice?.countryCode === countryCode) return currencyChoice.currencyCode;
  return getCountry(countryCode)?.currency ?? 'USD';
}
