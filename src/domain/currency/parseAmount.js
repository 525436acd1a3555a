import { getCurrency } from '../../data/currencies';
import { sortBy } from '../../utils/sortBy';
import { normalizeNumberText } from './normalizeNumberText';
import { parseNumber } from './parseNumber';

// The dash that stands for "no cents" in 12.-, 12,-- and ¥1,200-, or the full stop of a sentence.
const TRAILING_PUNCTUATION = /(?:[.,]?-{1,2}|\.)$/;
// French price tags put the symbol in place of the decimal mark: 12€50.
const INFIX_EURO_SIGN = /(\d) ?€ ?(\d{2})$/;
// A space can group digits, but a line break or a tab separates two values.
const VALUE_SEPARATOR = /[\n\r\t]/;

/** Removes the longest of `markers` from each end of `text`. */
function stripMarkers(text, markers) {
  const longestFirst = sortBy(markers.map(normalizeNumberText), (marker) => -marker.length);
  const prefix = longestFirst.find((marker) => text.startsWith(marker)) ?? '';
  const suffix = longestFirst.find((marker) => text.endsWith(marker)) ?? '';
  return text
    .slice(prefix.length, text.length - suffix.length)
    .trim()
    .replace(TRAILING_PUNCTUATION, '');
}

/**
 * Returns the price in `text` as a decimal string, or null unless `text` is one non-negative amount.
 * A price marked with another currency is not an amount of `currencyCode`.
 */
export function parseAmount(text, currencyCode) {
  if (VALUE_SEPARATOR.test(text.trim())) return null;

  const { markers, groupsWithPoint } = getCurrency(currencyCode);
  const priceText = normalizeNumberText(text).replace(INFIX_EURO_SIGN, '$1,$2€');
  // A price can carry both a code and a symbol on one side: USD $12.
  const numberText = stripMarkers(stripMarkers(priceText, markers), markers);
  return parseNumber(numberText, groupsWithPoint)?.toFixed() ?? null;
}
