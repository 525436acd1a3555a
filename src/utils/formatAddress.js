import { joinParts } from './formatText';

/** Joins the non-empty `parts`; a repeated one, such as a city that is also a state, appears once. */
const joinDistinctParts = (separator, parts) => joinParts([...new Set(parts)], separator);
const joinWords = (...parts) => joinDistinctParts(' ', parts);
const joinLines = (...parts) => joinDistinctParts(', ', parts);

function formatStreetFirst({ street, houseNumber, postcode, city }) {
  return joinLines(joinWords(street, houseNumber), joinWords(postcode, city));
}

function formatFrench({ street, houseNumber, postcode, city }) {
  return joinLines(joinWords(houseNumber, street), joinWords(postcode, city));
}

function formatWithState({ street, houseNumber, postcode, city, state }) {
  return joinLines(joinWords(houseNumber, street), city, joinWords(state, postcode));
}

function formatWithDistrict({ street, houseNumber, postcode, district, city, state }) {
  return joinLines(joinWords(houseNumber, street), district, joinWords(city ?? state, postcode));
}

function formatKorean({ street, houseNumber, district, city, state }) {
  return joinWords(state, city, district, street, houseNumber);
}

function formatChinese({ street, houseNumber, district, city, state }, numberSuffix) {
  const number = /\d$/.test(houseNumber ?? '') ? `${houseNumber}${numberSuffix}` : houseNumber;
  return joinDistinctParts('', [state, city, district, street, number]);
}

const FORMATTERS = {
  AT: formatStreetFirst,
  BE: formatStreetFirst,
  CH: formatStreetFirst,
  DE: formatStreetFirst,
  ES: formatStreetFirst,
  IT: formatStreetFirst,
  NL: formatStreetFirst,
  FR: formatFrench,
  AU: formatWithState,
  CA: formatWithState,
  US: formatWithState,
  KR: formatKorean,
  CN: (parts) => formatChinese(parts, '号'),
  TW: (parts) => formatChinese(parts, '號'),
};

/** Writes an address on one line in the order of `parts.countryCode`. Any part may be absent. */
export function formatAddress(parts) {
  const format = FORMATTERS[parts.countryCode] ?? formatWithDistrict;
  return format(parts);
}
