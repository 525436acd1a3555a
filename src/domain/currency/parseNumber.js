import { Big } from 'big.js';

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.' ])\d{3}(?:\1\d{3})*$/;
const SINGLE_POINT_GROUP = /^\d+\.\d{3}$/;
// A comma before four digits, as in 1,2345, is a typing error or Chinese grouping, not a decimal mark.
const FRACTION = /(?:\.\d+|,\d{1,3})$/;

// Units that combine, largest first: 1億2000万, 3만5천.
const POSITIONAL_UNITS = [
  { pattern: /[億亿억]/, multiplier: 1e8 },
  { pattern: /[万萬만]/, multiplier: 1e4 },
  { pattern: /[千천]/, multiplier: 1e3 },
  { pattern: /[百백]/, multiplier: 1e2 },
];
const SUFFIX_UNITS = [
  { pattern: /(?:k|nghìn|ngàn)$/, multiplier: 1e3 },
  { pattern: /(?:tr|triệu)$/, multiplier: 1e6 },
];

/** Returns the digits of `text`, or null unless it is plain or grouped by a mark other than `decimalMark`. */
function parseIntegerDigits(text, decimalMark) {
  if (/^\d*$/.test(text)) return text;
  const groupMark = text.match(GROUPED_INTEGER)?.[1];
  return groupMark && groupMark !== decimalMark ? text.replaceAll(groupMark, '') : null;
}

function parseDecimal(text, groupsWithPoint) {
  if (SINGLE_POINT_GROUP.test(text) && !groupsWithPoint) return Big(text);
  const wholeDigits = parseIntegerDigits(text);
  if (wholeDigits) return Big(wholeDigits);

  const fraction = text.match(FRACTION)?.[0];
  if (!fraction) return null;
  const integerDigits = parseIntegerDigits(text.slice(0, -fraction.length), fraction[0]);
  return integerDigits === null ? null : Big(`${integerDigits}.${fraction.slice(1)}`);
}

function parseWithPositionalUnits(text, groupsWithPoint) {
  const unit = POSITIONAL_UNITS.find(({ pattern }) => pattern.test(text));
  if (!unit) return parseDecimal(text, groupsWithPoint);

  const parts = text.split(unit.pattern).map((part) => part.trim());
  if (parts.length > 2) return null;
  const [countText, remainderText] = parts;
  const count = parseWithPositionalUnits(countText, groupsWithPoint);
  if (!count) return null;
  if (!remainderText) return count.times(unit.multiplier);

  // 1万5 is 15000 in Chinese and 10005 in Japanese.
  const isAmbiguous = remainderText.length === 1;
  const remainder = parseWithPositionalUnits(remainderText, groupsWithPoint);
  if (isAmbiguous || !remainder || remainder.gte(unit.multiplier)) return null;
  return count.times(unit.multiplier).plus(remainder);
}

/**
 * Returns the value of the normalized, lower-case `text` as a Big, or null unless it is one number.
 * `groupsWithPoint` decides the one ambiguous form: `1.250` is 1250 when true and 1.25 when false.
 */
export function parseNumber(text, groupsWithPoint) {
  const unit = SUFFIX_UNITS.find(({ pattern }) => pattern.test(text));
  if (!unit) return parseWithPositionalUnits(text, groupsWithPoint);

  const count = parseDecimal(text.replace(unit.pattern, '').trim(), groupsWithPoint);
  return count && count.times(unit.multiplier);
}
