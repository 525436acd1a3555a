import { countDaysBetween, shiftDate } from '../../utils/calendarDates';

/** Returns copies of `rows` with new ids that belong to the trip `tripId`. */
export function copyRows(rows, tripId, createId) {
  return rows.map((row) => ({ ...row, id: createId(), tripId }));
}

/** Returns a copy of `trip` that starts on `startDate` and has no flights or booking numbers. */
export function duplicateTrip(trip, startDate, createId) {
  const id = createId();
  const dayOffset = countDaysBetween(trip.startDate, startDate);
  const applyOffset = (date) => date && shiftDate(date, dayOffset);

  return {
    ...trip,
    id,
    startDate,
    endDate: applyOffset(trip.endDate),
    stayExemptDates: trip.stayExemptDates.map(applyOffset),
    flights: [],
    stays: copyRows(trip.stays, id, createId).map((stay) => ({
      ...stay,
      checkIn: applyOffset(stay.checkIn),
      checkOut: applyOffset(stay.checkOut),
      bookingRef: null,
    })),
    places: copyRows(trip.places, id, createId).map((place) => ({
      ...place,
      date: applyOffset(place.date),
    })),
    dietProfiles: copyRows(trip.dietProfiles, id, createId),
  };
}
