export const MAX_INTEGER_DIGITS = 10;
const MAX_FRACTION_DIGITS = 2;

/**
 * Returns the typed `entry`, such as `0`, `12.` or `12.50`, after `key`: a digit, `000`, `.` or
 * `backspace`. A key that would exceed a digit limit is ignored.
 */
export function applyKeypadKey(entry, key) {
  if (key === 'backspace') return entry.slice(0, -1) || '0';
  if (key === '.') return entry.includes('.') ? entry : `${entry}.`;

  const nextEntry = `${entry}${key}`.replace(/^0+(?=\d)/, '');
  const [integerDigits, fractionDigits = ''] = nextEntry.split('.');
  const isWithinLimits =
    integerDigits.length <= MAX_INTEGER_DIGITS && fractionDigits.length <= MAX_FRACTION_DIGITS;
  return isWithinLimits ? nextEntry : entry;
}
