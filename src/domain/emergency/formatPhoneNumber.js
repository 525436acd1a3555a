// The calling code, the area code and the subscriber number's groups, for the bundled numbers.
const GROUPING_PATTERNS = [
  /^(\+1)(\d{3})(\d{3})(\d{4})$/,
  /^(\+31|\+41)(\d{2})(\d{3})(\d{4})$/,
  /^(\+32|\+61|\+81|\+886)(\d)(\d{3,4})(\d{4})$/,
  /^(\+33)(\d)(\d{2})(\d{2})(\d{2})(\d{2})$/,
  /^(\+34)(\d{3})(\d{3})(\d{3})$/,
  /^(\+39)(\d{2})(\d{3})(\d{3,4})$/,
  /^(\+43)(1)(\d{3})(\d{3,4})$/,
  /^(\+44)(20|\d{3})(\d{3,4})(\d{4})$/,
  /^(\+49)(30|40|69|89|\d{3})(\d{3})(\d{3,4})$/,
  /^(\+65|\+852)(\d{4})(\d{4})$/,
  /^(\+66)(2|\d{2})(\d{3})(\d{3,4})$/,
  /^(\+82)(2|\d{2})(\d{3,4})(\d{4})$/,
  /^(\+84)(24|28|\d{3})(\d{3,4})(\d{4})$/,
  /^(\+86)([12]\d|\d{3})(\d{4})(\d{4})$/,
  /^(0800)(\d{3})(\d{3})$/,
];

/** Adds spaces to the dial string `phone`. A short code or an unknown format is returned as it is. */
export function formatPhoneNumber(phone) {
  const pattern = GROUPING_PATTERNS.find((candidate) => candidate.test(phone));
  return pattern ? phone.match(pattern).slice(1).join(' ') : phone;
}
