import { parseISO } from 'date-fns/parseISO';

/** `now` is an ISO instant such as `2027-05-03T14:52Z`; without it the clock shows the real time. */
export function createFakeClock({ now, timeZone = 'Asia/Tokyo' } = {}) {
  const settings = { now, timeZone };

  return {
    getNow: () => (settings.now ? parseISO(settings.now) : new Date()),
    getTimeZone: () => settings.timeZone,
    setClock: (changes) => Object.assign(settings, changes),
  };
}
