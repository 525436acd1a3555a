import { findAirport, getAirportNames } from '../../data/airports';
import { detectTextLanguage } from '../../domain/cards/readability';
import { countNights } from '../../domain/trips/durations';
import { formatRoute } from '../../domain/trips/flights';
import { countDaysBetween, getDatePart, getTimePart } from '../../utils/calendarDates';
import { formatMonthDay } from '../../utils/formatDates';
import { joinParts } from '../../utils/formatText';

// Keeps an airport and its time on one line.
const NO_BREAK_SPACE = '\u00A0';

function getCityName(airportCode, language) {
  const airport = findAirport(airportCode);
  return airport ? getAirportNames(airport, language).city : airportCode;
}

/** `BKK 23:15 → NRT 07:30(+1)`. Both ends show their date when the departure is not on `date`. */
function formatFlightEnds({ fromIata, toIata, departLocal, arriveLocal }, date, language) {
  const shouldShowDates = getDatePart(departLocal) !== date;

  function formatDateTime(dateTime) {
    const time = getTimePart(dateTime);
    if (shouldShowDates) return `${formatMonthDay(getDatePart(dateTime), language)} ${time}`;
    const dayOffset = countDaysBetween(date, getDatePart(dateTime));
    return dayOffset > 0 ? `${time}(+${dayOffset})` : time;
  }

  const departure = joinParts([fromIata, formatDateTime(departLocal)], NO_BREAK_SPACE);
  const arrival = joinParts([toIata, arriveLocal && formatDateTime(arriveLocal)], NO_BREAK_SPACE);
  return joinParts([departure, arrival], ' → ');
}

function describeFlight({ row: flight, date }, { t, language }) {
  const route = formatRoute({
    fromIata: getCityName(flight.fromIata, language),
    toIata: getCityName(flight.toIata, language),
  });
  return {
    title: joinParts([route ?? t(`booklet.flights.${flight.direction}`), flight.flightNo], ' '),
    subtitle: formatFlightEnds(flight, date, language),
  };
}

function describeArrival({ row: flight }, { t, language }) {
  const city = getCityName(flight.toIata, language);
  return {
    title: city ? t('booklet.arrivalIn', { city }) : t('booklet.arrival'),
    subtitle: joinParts([flight.flightNo, flight.toIata], t('common.separator')),
  };
}

function describeCheckIn({ row: stay }, { t }) {
  const nightCount = t('common.nightCount', { count: countNights(stay) });
  return {
    title: t('booklet.checkIn'),
    subtitle: joinParts([stay.name ?? stay.localName, nightCount], t('common.separator')),
  };
}

function describeCheckOut({ row: stay }, { t }) {
  return { title: t('booklet.checkOut'), subtitle: stay.name ?? stay.localName ?? '' };
}

function describePlace({ row: place, countryCode }) {
  const [title, subtitle = ''] = new Set(
    [place.name, place.localName, place.address].filter(Boolean),
  );
  return {
    title,
    titleLanguageCode: place.name ? undefined : detectTextLanguage(title, countryCode),
    subtitle,
    subtitleLanguageCode: detectTextLanguage(subtitle, countryCode),
    note: place.note,
  };
}

const DESCRIBERS = {
  flight: describeFlight,
  arrival: describeArrival,
  checkIn: describeCheckIn,
  checkOut: describeCheckOut,
  place: describePlace,
  missingStay: (entry, { t }) => ({ time: t('booklet.night'), title: t('booklet.missingStay') }),
  emptyDay: (entry, { t }) => ({ title: t('booklet.emptyDay') }),
};

/**
 * Returns `{ time, title, subtitle }` in the language of `i18n`; `time` and `subtitle` may be empty.
 * A place adds `note`, and `titleLanguageCode` and `subtitleLanguageCode` for local-script text.
 */
export function describeEntry(entry, i18n) {
  return { time: entry.time ?? '', subtitle: '', ...DESCRIBERS[entry.type](entry, i18n) };
}
