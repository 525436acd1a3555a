import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../../config/limits';
import { FOREIGN_CURRENCY_CODES } from '../../data/currencies';
import { normalizeNumberText } from '../currency/normalizeNumberText';

const MAX_SIGNIFICANT_DIGITS = 10;

// A rate is never grouped, and the decimal keypad types a comma in many regions.
function normalizeRate(text) {
  return normalizeNumberText(text)
    .replace(',', '.')
    .replace(/^\./, '0.')
    .replace(/^0+(?=\d)|\.$/g, '');
}

function countSignificantDigits(decimal) {
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return `${integerDigits}${fractionDigits.replace(/0+$/, '')}`.replace(/^0+/, '').length;
}

export const rateOverrideSchema = v.object({
  currency: v.picklist(FOREIGN_CURRENCY_CODES, 'invalid'),
  jpyPerUnit: v.config(
    v.pipe(
      v.string('required'),
      v.maxLength(MAX_TEXT_LENGTH, 'textTooLong'),
      v.transform(normalizeRate),
      v.nonEmpty('required'),
      v.regex(/^-?\d+(\.\d+)?$/, 'rateNotNumber'),
      v.regex(/^[0.]*[1-9]/, 'rateNotPositive'),
      v.check((rate) => countSignificantDigits(rate) <= MAX_SIGNIFICANT_DIGITS, 'rateTooPrecise'),
    ),
    { abortPipeEarly: true },
  ),
});
