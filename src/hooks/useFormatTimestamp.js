import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { getDatePart, getTimePart, toWallClock } from '../utils/calendarDates';
import { formatDateWithYear } from '../utils/formatDates';

/** Returns a function that formats an ISO instant in the phone's time zone: `3 May 2027 09:35`. */
export function useFormatTimestamp() {
  const { i18n } = useTranslation();
  const { clock } = useServices();

  return function formatTimestamp(timestamp) {
    const dateTime = toWallClock(parseISO(timestamp).getTime(), clock.getTimeZone());
    return `${formatDateWithYear(getDatePart(dateTime), i18n.language)} ${getTimePart(dateTime)}`;
  };
}
