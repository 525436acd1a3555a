import { findAirport } from '../../data/airports';
import templates from '../../data/cardTemplates/destination.json';
import { getDefaultLanguageCode } from '../../data/languages';
import { getDatePart } from '../../utils/calendarDates';
import { getCurrentCountryCode, getRowCountryCode } from '../trips/tripCountries';
import { createBlock, createCard, createLiteralLine } from './cardModel';
import { createTemplateReader } from './cardTemplates';
import { createDateTimeLines } from './commonText';
import { detectTextLanguage, isUnreadableIn } from './readability';
import { createRowLine, createStayFieldRef } from './rowLines';

const { createLines } = createTemplateReader(templates);

/**
 * Adds the `spellings` that `lines` do not show yet. One that the driver could not read, such as a
 * Japanese name, becomes the traveller's gloss.
 */
function appendSpellings(lines, spellings, countryCode) {
  const otherLines = spellings
    .filter((text) => text && !lines.some((line) => line.text === text))
    .map((text) =>
      createLiteralLine(
        isUnreadableIn(text, countryCode) ? 'gloss' : 'detail',
        text,
        detectTextLanguage(text, countryCode),
      ),
    );
  return [...lines, ...otherLines];
}

function createDestinationCard({ kind, row, countryCode, languageCode, lines, fieldBlocks = [] }) {
  return createCard({
    ref: { kind, rowId: row.id },
    type: 'destination',
    countryCode,
    languageCode,
    row,
    title: lines[0],
    blocks: [
      createBlock('request', createLines('request', languageCode)),
      createBlock('hero', lines),
      ...fieldBlocks,
    ],
  });
}

export function buildStayDestinationCard(trip, stay, requestedLanguageCode) {
  const countryCode = getRowCountryCode(trip, stay);
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const lines = [
    createRowLine('primary', stay, ['localName', 'name'], {
      fieldRef: createStayFieldRef(stay, 'name', 'lodgingName'),
      countryCode,
    }),
    createRowLine('secondary', stay, ['localAddress', 'address'], {
      fieldRef: createStayFieldRef(stay, 'address', 'lodgingAddress'),
      countryCode,
    }),
  ];

  return createDestinationCard({
    kind: 'stayDestination',
    row: stay,
    countryCode,
    languageCode,
    lines: appendSpellings(lines, [stay.name, stay.address], countryCode),
    fieldBlocks: stay.phone
      ? [
          createBlock(
            'field',
            [createLiteralLine('primary', stay.phone, 'en')],
            createLines('phone', languageCode),
          ),
        ]
      : [],
  });
}

export function buildPlaceDestinationCard(trip, place, requestedLanguageCode) {
  const countryCode = getRowCountryCode(trip, place);
  const createFieldRef = (name, field) => ({ name, collection: 'places', rowId: place.id, field });
  const lines = [
    createRowLine('primary', place, ['localName', 'name'], {
      fieldRef: createFieldRef('placeName', 'localName'),
      countryCode,
    }),
    createRowLine('secondary', place, ['address'], {
      fieldRef: createFieldRef('placeAddress', 'address'),
      countryCode,
    }),
  ];

  return createDestinationCard({
    kind: 'placeDestination',
    row: place,
    countryCode,
    languageCode: requestedLanguageCode ?? getDefaultLanguageCode(countryCode),
    lines: appendSpellings(lines, [place.name], countryCode),
  });
}

/** The table has every airport in Japan, so an unknown code after the outbound journey is abroad. */
export function departsFromAbroad({ fromIata, direction }) {
  if (!fromIata) return false;
  const airport = findAirport(fromIata);
  return airport ? airport.countryCode !== 'JP' : direction !== 'outbound';
}

function createAirportLines(airportCode, countryCode) {
  const { nameEn = 'Airport', nameJa, localName } = findAirport(airportCode) ?? {};
  const name = localName ?? nameEn;
  const lines = [
    createLiteralLine('primary', name, detectTextLanguage(name, countryCode)),
    createLiteralLine('secondary', airportCode, 'en'),
  ];
  const glossLines = nameJa ? [createLiteralLine('gloss', nameJa, 'ja')] : [];
  return [...appendSpellings(lines, [nameEn], countryCode), ...glossLines];
}

export function buildAirportDestinationCard(trip, flight, requestedLanguageCode) {
  const countryCode =
    findAirport(flight.fromIata)?.countryCode ??
    getCurrentCountryCode(trip, getDatePart(flight.departLocal));
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  // The airline and the flight number tell the driver which terminal to use.
  const flightNumberLines = flight.flightNo
    ? [createLiteralLine('primary', flight.flightNo, 'en')]
    : [];
  const flightLines = [
    ...appendSpellings(flightNumberLines, [flight.airline], countryCode),
    ...createDateTimeLines(flight.departLocal, languageCode),
  ];

  return createDestinationCard({
    kind: 'airportDestination',
    row: flight,
    countryCode,
    languageCode,
    lines: createAirportLines(flight.fromIata, countryCode),
    fieldBlocks: [createBlock('field', flightLines, createLines('flight', languageCode))],
  });
}
