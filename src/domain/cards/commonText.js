import commonTemplates from '../../data/cardTemplates/common.json';
import { getDatePart, getTimePart, splitDate } from '../../utils/calendarDates';
import { createLiteralLine } from './cardModel';
import { createTemplateReader } from './cardTemplates';

const { getLabel } = createTemplateReader(commonTemplates);

// The month is spelled out because 03/05 is 3 May in Europe and 5 March in the USA.
function formatCardDate(date, languageCode) {
  const { year, month, day } = splitDate(date);
  return getLabel('date', languageCode, {
    year,
    month: getLabel('months', languageCode)[month - 1],
    day: day === 1 ? getLabel('firstDayOfMonth', languageCode) : day,
  });
}

function createDetailLines(languageCode, getText) {
  return [
    createLiteralLine('detail', getText(languageCode), languageCode),
    createLiteralLine('gloss', getText('ja'), 'ja'),
  ];
}

export function createDateRangeLines(startDate, endDate, languageCode) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return createDetailLines(languageCode, (code) =>
    dates.map((date) => formatCardDate(date, code)).join(' – '),
  );
}

export function createDateTimeLines(dateTime, languageCode) {
  return createDetailLines(
    languageCode,
    (code) => `${formatCardDate(getDatePart(dateTime), code)} · ${getTimePart(dateTime)}`,
  );
}

/** Returns the text that tells the other person that a card continues below the screen. */
export function getScrollHint(languageCode) {
  return getLabel('scrollHint', languageCode);
}
