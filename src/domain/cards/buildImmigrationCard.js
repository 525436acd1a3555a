import templates from '../../data/cardTemplates/immigration.json';
import companionRelations from '../../data/companionRelations.json';
import { getDefaultLanguageCode } from '../../data/languages';
import occupations from '../../data/occupations.json';
import { findOption, getTranslation } from '../../data/pickLists';
import { sortBy } from '../../utils/sortBy';
import { countTripDays } from '../trips/durations';
import { findReturnFlight, formatRoute } from '../trips/flights';
import { getRowCountryCode } from '../trips/tripCountries';
import {
  createBlock,
  createBundledLines,
  createCard,
  createLiteralLine,
  createMissingLine,
  createUserLine,
} from './cardModel';
import { createTemplateReader } from './cardTemplates';
import { createDateRangeLines, createDateTimeLines } from './commonText';
import { createRowLine, createStayFieldRef, createStayNameLine } from './rowLines';

const { getLabel, createLines } = createTemplateReader(templates);

function createTripLine(role, trip, field, name = field) {
  return createUserLine(role, trip[field], {
    fieldRef: { name, collection: 'trip', field },
    countryCode: trip.destinationCode,
  });
}

function createPurposeLines(trip, languageCode) {
  if (!trip.purpose) return [createTripLine('primary', trip, 'purpose')];
  if (trip.purpose === 'other') return [createTripLine('primary', trip, 'purposeNote', 'purpose')];
  return createLines(trip.purpose, languageCode);
}

function createStayLengthLines(trip, languageCode) {
  const count = countTripDays(trip);
  return [
    ...createLines(count === 1 ? 'oneDay' : 'days', languageCode, { count }),
    ...createDateRangeLines(trip.startDate, trip.endDate, languageCode),
  ];
}

function createLodgingLines(trip, languageCode) {
  function createStayLines(stay, nameRole) {
    const countryCode = getRowCountryCode(trip, stay);
    const fieldRef = createStayFieldRef(stay, 'address', 'lodgingAddress');
    return [
      createStayNameLine(nameRole, stay, countryCode),
      createRowLine('detail', stay, ['address', 'localAddress'], { fieldRef, countryCode }),
    ];
  }

  if (trip.stays.length === 0)
    return [createMissingLine({ name: 'lodging', collection: 'stays', field: 'name' })];
  if (trip.stays.length === 1) return createStayLines(trip.stays[0], 'primary');
  return [
    ...createLines('multipleLodgings', languageCode),
    ...sortBy(trip.stays, (stay) => stay.checkIn).flatMap((stay) =>
      createStayLines(stay, 'secondary'),
    ),
  ];
}

function createReturnFlightLines(trip, languageCode) {
  const flight = findReturnFlight(trip);
  if (!flight) {
    return [
      createMissingLine({
        name: 'returnFlight',
        collection: 'flights',
        field: 'flightNo',
        initialValues: { direction: 'return' },
      }),
    ];
  }

  function createFlightLine(role, field, name) {
    return createUserLine(role, flight[field], {
      fieldRef: { name, collection: 'flights', rowId: flight.id, field },
      countryCode: trip.destinationCode,
    });
  }

  const route = formatRoute(flight);
  return [
    createFlightLine('primary', 'flightNo', 'returnFlightNumber'),
    ...createDateTimeLines(flight.departLocal, languageCode),
    // The Japanese font draws the route because the Latin font has no arrow.
    route && createLiteralLine('detail', route, 'ja'),
    flight.airline && createFlightLine('detail', 'airline', 'airline'),
  ].filter(Boolean);
}

function createOccupationLines(trip, languageCode) {
  const occupation = findOption(occupations, trip.occupation);
  if (!occupation) return [createTripLine('primary', trip, 'occupation')];
  return createBundledLines(languageCode, (code) => getTranslation(occupation, code));
}

function createCompanionLines(trip, languageCode) {
  const count = trip.companionCount;
  const countKey = count === 1 ? 'onePerson' : 'people';
  const relation = findOption(companionRelations, trip.companionRelation);
  if (relation) {
    return createBundledLines(
      languageCode,
      (code) => `${getLabel(countKey, code, { count })} (${getTranslation(relation, code)})`,
    );
  }

  const countLines = createLines(countKey, languageCode, { count });
  return trip.companionRelation
    ? [...countLines, createTripLine('secondary', trip, 'companionRelation')]
    : countLines;
}

export function buildImmigrationCard(trip, requestedLanguageCode) {
  const countryCode = trip.destinationCode;
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const createField = (labelKey, lines) =>
    createBlock('field', lines, createLines(labelKey, languageCode));
  const purposeLines = createPurposeLines(trip, languageCode);
  const stayLengthLines = createStayLengthLines(trip, languageCode);
  const titleLines = [purposeLines[0], stayLengthLines[0]].filter((line) => line.isBundled);

  return createCard({
    ref: { kind: 'immigration' },
    type: 'immigration',
    countryCode,
    languageCode,
    title: createLiteralLine(
      'primary',
      titleLines.map((line) => line.text).join(' · '),
      languageCode,
    ),
    blocks: [
      createField('purpose', purposeLines),
      createField('stayLength', stayLengthLines),
      createField('lodging', createLodgingLines(trip, languageCode)),
      createField('returnFlight', createReturnFlightLines(trip, languageCode)),
      createField('occupation', createOccupationLines(trip, languageCode)),
      trip.companionCount > 0
        ? createField('companions', createCompanionLines(trip, languageCode))
        : createField('noCompanionsLabel', createLines('alone', languageCode)),
    ],
  });
}
