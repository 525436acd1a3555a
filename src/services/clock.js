import { getCalendars } from 'expo-localization';

export const clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
};
