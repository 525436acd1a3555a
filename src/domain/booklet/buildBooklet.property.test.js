import * as fc from 'fast-check';

import { buildFlight, buildPlace, buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { joinDateTime, shiftDate } from '../../utils/calendarDates';
import { buildTripCard } from '../cards/buildCards';
import { suggestCards } from '../trips/suggestCards';
import { buildBooklet } from './buildBooklet';
import { getEntryCardRef } from './getEntryCardRef';
import { listRowEntries } from './listRowEntries';
import { listUpcomingEntries } from './listUpcomingEntries';

// Few dates, times and airports, so that rows often overlap, tie and connect.
const dateArbitrary = fc.nat(8).map((dayCount) => shiftDate('2027-03-24', dayCount));
const timeArbitrary = fc.constantFrom(
  '00:00',
  '00:30',
  '03:00',
  '09:30',
  '15:00',
  '21:00',
  '23:59',
);
const dateTimeArbitrary = fc
  .tuple(dateArbitrary, timeArbitrary)
  .map((parts) => joinDateTime(...parts));
const airportArbitrary = fc.constantFrom('HND', 'HNL', 'CDG', 'ZZZ', null);

const flightArbitrary = fc
  .record({
    direction: fc.constantFrom('outbound', 'return', 'other'),
    fromIata: airportArbitrary,
    toIata: airportArbitrary,
    departLocal: dateTimeArbitrary,
    arriveLocal: fc.option(dateTimeArbitrary),
  })
  .map(buildFlight);
const stayArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 1, max: 4 }))
  .map(([checkIn, nightCount]) => buildStay({ checkIn, checkOut: shiftDate(checkIn, nightCount) }));
const placeArbitrary = fc
  .record({
    date: fc.option(dateArbitrary),
    time: fc.option(timeArbitrary),
    isDestinationCard: fc.boolean(),
  })
  .map(buildPlace);
const tripArbitrary = fc
  .record({
    startDate: dateArbitrary,
    nightCount: fc.nat(6),
    stayExemptDates: fc.uniqueArray(dateArbitrary, { maxLength: 2 }),
    flights: fc.array(flightArbitrary),
    stays: fc.array(stayArbitrary, { maxLength: 3 }),
    places: fc.array(placeArbitrary),
  })
  .map(({ nightCount, ...values }) =>
    buildTrip({ ...values, endDate: shiftDate(values.startDate, nightCount) }),
  );

function assertForRandomTrips(check) {
  fc.assert(fc.property(tripArbitrary, dateTimeArbitrary, check), { seed: 20270503, numRuns: 500 });
}

const listIds = (rows) => rows.map((row) => row.id).sort();
const listEntries = (trip) => buildBooklet(trip).days.flatMap((day) => day.entries);
const listEntriesOfType = (trip, type) => listEntries(trip).filter((entry) => entry.type === type);
const listEntryRows = (trip, type) => listEntriesOfType(trip, type).map((entry) => entry.row);

function isNightCovered(trip, night) {
  const morning = joinDateTime(shiftDate(night, 1), '03:00');
  return (
    trip.stayExemptDates.includes(night) ||
    trip.stays.some((stay) => stay.checkIn <= night && night < stay.checkOut) ||
    trip.flights.some(
      (flight) => flight.departLocal < morning && morning < (flight.arriveLocal ?? ''),
    )
  );
}

it.each([
  ['flights', 'flight'],
  ['stays', 'checkIn'],
  ['stays', 'checkOut'],
])('gives each of the %s exactly one %s entry', (collection, type) => {
  assertForRandomTrips((trip) => {
    expect(listIds(listEntryRows(trip, type))).toEqual(listIds(trip[collection]));
  });
});

it('lists each place exactly once, dated or not', () => {
  assertForRandomTrips((trip) => {
    const places = [...listEntryRows(trip, 'place'), ...buildBooklet(trip).undatedPlaces];
    expect(listIds(places)).toEqual(listIds(trip.places));
  });
});

it('lists each date once, in ascending order', () => {
  assertForRandomTrips((trip) => {
    const dates = buildBooklet(trip).days.map((day) => day.date);
    expect(dates).toEqual([...new Set(dates)].sort());
  });
});

it('shows a missing stay on exactly the uncovered nights', () => {
  assertForRandomTrips((trip) => {
    const expected = buildBooklet(trip)
      .days.map((day) => day.date)
      .filter(
        (date) => date >= trip.startDate && date < trip.endDate && !isNightCovered(trip, date),
      );
    expect(listEntriesOfType(trip, 'missingStay').map((entry) => entry.date)).toEqual(expected);
  });
});

it('links entries and suggestions only to cards that exist', () => {
  assertForRandomTrips((trip, now) => {
    const refs = [
      ...listRowEntries(trip).map(getEntryCardRef).filter(Boolean),
      ...suggestCards(trip, now),
    ];
    expect(refs.map((ref) => buildTripCard(trip, ref))).not.toContain(null);
  });
});

it('lists no upcoming entry twice', () => {
  assertForRandomTrips((trip, now) => {
    const ids = listIds(listUpcomingEntries(listRowEntries(trip), now, Infinity));
    expect(ids).toEqual([...new Set(ids)]);
  });
});
