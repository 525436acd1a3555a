import { countNights, countTripDays } from '../../domain/trips/durations';
import { findReturnFlight } from '../../domain/trips/flights';
import { getDatePart, getTimePart } from '../../utils/calendarDates';
import { formatMonthDay } from '../../utils/formatDates';
import { joinParts } from '../../utils/formatText';
import { describeDietProfile } from '../allergy/describeDietProfile';

function listDetails({ ref, row, title }, trip, { t, language }) {
  switch (ref.kind) {
    case 'immigration': {
      const flightNo = findReturnFlight(trip)?.flightNo;
      return [
        trip.purpose && t(`purposes.${trip.purpose}`),
        t('common.dayCount', { count: countTripDays(trip) }),
        flightNo && t('cards.returnFlight', { flightNo }),
      ];
    }
    case 'checkIn':
      return [
        t('cards.nightsFrom', {
          date: formatMonthDay(row.checkIn, language),
          count: countNights(row),
        }),
      ];
    case 'stayDestination':
      return [row.address ?? row.localAddress];
    case 'placeDestination':
      return [row.name !== title.text && row.name, row.date && formatMonthDay(row.date, language)];
    case 'airportDestination':
      return [
        row.flightNo,
        t('cards.departure', {
          date: formatMonthDay(getDatePart(row.departLocal), language),
          time: getTimePart(row.departLocal),
        }),
      ];
    case 'allergy':
      return [t('allergy.personSummary', describeDietProfile(row, { t, language }))];
    default:
      throw new Error(`card kind ${ref.kind} has no description`);
  }
}

/** Returns one line, in the language of `i18n`, that tells the traveller what `card` says. */
export function describeCard(card, trip, i18n) {
  return joinParts(listDetails(card, trip, i18n), i18n.t('common.separator'));
}
