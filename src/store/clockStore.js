import { createStore } from 'zustand/vanilla';

import { getDatePart, toWallClock } from '../utils/calendarDates';

// Hermes caches the time zone at start, so local Date getters stay on Japan time after a flight.
function readClock(clock) {
  const timestamp = clock.getNow().getTime();
  const localDateTime = toWallClock(timestamp, clock.getTimeZone());
  return {
    localDateTime,
    today: getDatePart(localDateTime),
    japanDateTime: toWallClock(timestamp, 'Asia/Tokyo'),
  };
}

export function createClockStore({ clock }) {
  return createStore((set) => ({ ...readClock(clock), refreshClock: () => set(readClock(clock)) }));
}
