import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import {
  isDateOutsideTrip,
  isFlightOutsideTrip,
  isStayOutsideTrip,
  overlapsAnotherStay,
} from '../../domain/trips/dateWarnings';
import { countNights } from '../../domain/trips/durations';
import { formatRoute } from '../../domain/trips/flights';
import { getDatePart, getTimePart } from '../../utils/calendarDates';
import { formatDateRange, formatDateWithWeekday } from '../../utils/formatDates';
import { joinParts } from '../../utils/formatText';

function describeFlight(trip, flight, { t, language }) {
  const direction = t(`flights.directions.${flight.direction}`);
  const departure = t('cards.departure', {
    date: formatDateWithWeekday(getDatePart(flight.departLocal), language),
    time: getTimePart(flight.departLocal),
  });
  return {
    title: joinParts([flight.flightNo, formatRoute(flight)], ' · ') || t('flights.untitled'),
    subtitle: joinParts([direction, departure], t('common.separator')),
    warning: isFlightOutsideTrip(trip, flight) && t('rows.outsideTrip'),
  };
}

function describeStay(trip, stay, { t, language }) {
  const nights = t('cards.nightsFrom', {
    count: countNights(stay),
    date: formatDateWithWeekday(stay.checkIn, language),
  });
  const countryName = stay.countryCode && getInterfaceName(getCountry(stay.countryCode), language);
  const warnings = [
    isStayOutsideTrip(trip, stay) && t('rows.outsideTrip'),
    overlapsAnotherStay(trip, stay) && t('rows.overlapping'),
  ];
  return {
    title: stay.name ?? stay.localName ?? t('cards.untitled'),
    subtitle: joinParts([nights, countryName], t('common.separator')),
    warning: joinParts(warnings, t('common.separator')),
  };
}

function describePlace(trip, place, { t, language }) {
  const date = place.date ? formatDateWithWeekday(place.date, language) : t('places.undated');
  return {
    title: place.name ?? place.localName,
    subtitle: joinParts([date, place.time], ' '),
    warning: place.date && isDateOutsideTrip(trip, place.date) && t('rows.outsideTrip'),
  };
}

const DESCRIBERS = { flights: describeFlight, stays: describeStay, places: describePlace };

/** Returns `{ title, subtitle, warning }` for `row` of `collection`; `warning` is falsy for none. */
export function describeRow(trip, collection, row, i18n) {
  return DESCRIBERS[collection](trip, row, i18n);
}

export function describeOutsideTrip(trip, { t, language }) {
  return t('warnings.outsideTrip', {
    dates: formatDateRange(trip.startDate, trip.endDate, language),
  });
}
