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

function createTripLine(role, { trip, countryCode }, field, name = field) {
  return createUserLine(role, trip[field], {
    fieldRef: { name, collection: 'trip', field },
    countryCode,
  });
}

function createPurposeLines(context) {
  const { trip, languageCode } = context;
  if (!trip.purpose) return [createTripLine('primary', context, 'purpose')];
  if (trip.purpose === 'other')
    return [createTripLine('primary', context, 'purposeNote', 'purpose')];
  return createLines(trip.purpose, languageCode);
}

function createStayLengthLines({ trip, languageCode }) {
  const count = countTripDays(trip);
  return [
    ...createLines(count === 1 ? 'oneDay' : 'days', languageCode, { count }),
    ...createDateRangeLines(trip.startDate, trip.endDate, languageCode),
  ];
}

function createLodgingLines({ trip, languageCode }) {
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

function createReturnFlightLines({ trip, countryCode, languageCode }) {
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
      countryCode,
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

function createOccupationLines(context) {
  const { trip, languageCode } = context;
  const occupation = findOption(occupations, trip.occupation);
  if (!occupation) return [createTripLine('primary', context, 'occupation')];
  return createBundledLines(languageCode, (code) => getTranslation(occupation, code));
}

function createCompanionLines(context) {
  const { trip, languageCode } = context;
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
    ? [...countLines, createTripLine('secondary', context, 'companionRelation')]
    : countLines;
}

/** Builds the card for the border of `countryCode`. */
export function buildImmigrationCard(
  trip,
  requestedLanguageCode,
  countryCode = trip.destinationCode,
) {
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const context = { trip, countryCode, languageCode };
  const createField = (labelKey, lines) =>
    createBlock('field', lines, createLines(labelKey, languageCode));
  const purposeLines = createPurposeLines(context);
  const stayLengthLines = createStayLengthLines(context);
  const titleLines = [purposeLines[0], stayLengthLines[0]].filter((line) => line.isBundled);

  return createCard({
    ref: { kind: 'immigration', countryCode },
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
      createField('lodging', createLodgingLines(context)),
      createField('returnFlight', createReturnFlightLines(context)),
      createField('occupation', createOccupationLines(context)),
      trip.companionCount > 0
        ? createField('companions', createCompanionLines(context))
        : createField('noCompanionsLabel', createLines('alone', languageCode)),
    ],
  });
}
