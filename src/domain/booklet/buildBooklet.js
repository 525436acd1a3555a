// day:   { date, dayNumber, isStayExempt, entries }. `dayNumber` is null outside the trip's dates.
// entry: { id, type, date, time }. `time` is null unless the user entered one. `type` is one of
//          flight, arrival    `row` is the flight
//          checkIn, checkOut  `row` is the stay
//          place              `row` is the place
//          missingStay        `checkOut` is the date on which the gap ends
//          emptyDay
//        An entry with a `row` also names that row's `collection`.
import { listDates } from '../../utils/calendarDates';
import { groupItems } from '../../utils/groupItems';
import { sortBy } from '../../utils/sortBy';
import { findStayGaps } from '../trips/nightCoverage';
import { listRowEntries } from './listRowEntries';

function mapNightsToGaps(trip) {
  return new Map(
    findStayGaps(trip).flatMap((gap) =>
      listDates(gap.checkIn, gap.checkOut).map((date) => [date, gap]),
    ),
  );
}

function createGapEntry(type, date, properties) {
  return { id: `${type}:${date}`, type, date, time: null, ...properties };
}

function listTripDays(trip, entriesByDate) {
  const gapsByNight = mapNightsToGaps(trip);
  const gapsWithoutExemptions = mapNightsToGaps({ ...trip, stayExemptDates: [] });

  return [...listDates(trip.startDate, trip.endDate), trip.endDate].map((date, index) => {
    const entries = entriesByDate.get(date) ?? [createGapEntry('emptyDay', date)];
    const gap = gapsByNight.get(date);
    return {
      date,
      dayNumber: index + 1,
      isStayExempt: !gap && gapsWithoutExemptions.has(date),
      entries: gap
        ? [...entries, createGapEntry('missingStay', date, { checkOut: gap.checkOut })]
        : entries,
    };
  });
}

function listOutsideDays(trip, entriesByDate) {
  return [...entriesByDate]
    .filter(([date]) => date < trip.startDate || date > trip.endDate)
    .map(([date, entries]) => ({ date, dayNumber: null, isStayExempt: false, entries }));
}

/** Returns `{ days, undatedPlaces }`. `createPlaceEntry` turns an undated place into an entry. */
export function buildBooklet(trip) {
  const entriesByDate = groupItems(listRowEntries(trip), (entry) => entry.date);
  const days = [...listTripDays(trip, entriesByDate), ...listOutsideDays(trip, entriesByDate)];
  const undatedPlaces = trip.places.filter((place) => !place.date);

  return {
    days: sortBy(days, (day) => day.date),
    undatedPlaces: sortBy(undatedPlaces, (place) => place.sortIndex),
  };
}
