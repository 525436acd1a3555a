import { Big } from 'big.js';

import { FOREIGN_CURRENCY_CODES } from '../../data/currencies';
import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_INTEGER_DIGITS } from './applyKeypadKey';
import { parseAmount } from './parseAmount';

// Fuel prices have three decimals.
const MAX_FRACTION_DIGITS = 3;

function listReadings(text, currencyCodes) {
  return currencyCodes
    .map((currencyCode) => ({ currencyCode, amount: parseAmount(text, currencyCode) }))
    .filter(({ amount }) => amount !== null);
}

function chooseReading(text, preferredCurrencyCodes) {
  const [preferredReading] = listReadings(text, preferredCurrencyCodes);
  if (preferredReading) return preferredReading;

  const readings = listReadings(text, FOREIGN_CURRENCY_CODES);
  if (readings.length === 0) throw new UserFacingError('pasteNotAmount');
  if (readings.length > 1) throw new UserFacingError('pasteAmbiguousCurrency');
  return readings[0];
}

/**
 * Returns `{ currencyCode, amount }` in the first of `preferredCurrencyCodes` that fits `text`, else
 * in the one currency that `text` names. Throws a UserFacingError when there is no single reading.
 */
export function parsePastedPrice(text, preferredCurrencyCodes) {
  if (!text.trim()) throw new UserFacingError('pasteEmpty');
  const reading = chooseReading(text, preferredCurrencyCodes);
  const amount = Big(reading.amount).round(MAX_FRACTION_DIGITS);
  if (amount.gte(10 ** MAX_INTEGER_DIGITS))
    throw new UserFacingError('pasteTooLarge', { limit: MAX_INTEGER_DIGITS });
  // A price reads 12.50, not 12.5.
  return { ...reading, amount: amount.toFixed().replace(/\.\d$/, '$&0') };
}
