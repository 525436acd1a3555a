import currencies from './currencies.json';
import rates from './rates.json';

export const HOME_CURRENCY_CODE = 'JPY';

export const FOREIGN_CURRENCY_CODES = currencies
  .map((currency) => currency.code)
  .filter((code) => code !== HOME_CURRENCY_CODE);

/**
 * `markers` are the lower-case symbols and words that stand beside a price. `groupsWithPoint` is true
 * where `1.250` means 1250.
 */
export function getCurrency(currencyCode) {
  return currencies.find((currency) => currency.code === currencyCode);
}

export function getBundledRate(currencyCode) {
  return rates.find((rate) => rate.currency === currencyCode);
}
