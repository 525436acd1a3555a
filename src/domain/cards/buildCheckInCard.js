import templates from '../../data/cardTemplates/checkIn.json';
import { getDefaultLanguageCode } from '../../data/languages';
import { countNights } from '../trips/durations';
import { getRowCountryCode } from '../trips/tripCountries';
import { createBlock, createCard, createMissingLine, createUserLine } from './cardModel';
import { createTemplateReader } from './cardTemplates';
import { createDateRangeLines } from './commonText';
import { hasJapaneseScript } from './readability';
import { createStayFieldRef, createStayNameLine } from './rowLines';

const { createLines } = createTemplateReader(templates);

function createNightLines(stay, languageCode) {
  const count = countNights(stay);
  return [
    ...createLines(count === 1 ? 'oneNight' : 'nights', languageCode, { count }),
    ...createDateRangeLines(stay.checkIn, stay.checkOut, languageCode),
  ];
}

function createChannelLines(stay, languageCode, countryCode) {
  const createNoteLine = (role) =>
    createUserLine(role, stay.channelNote, {
      fieldRef: createStayFieldRef(stay, 'channelNote', 'channel'),
      countryCode,
    });

  if (!stay.channel) return [createMissingLine(createStayFieldRef(stay, 'channel'))];
  if (stay.channel === 'other') return [createNoteLine('primary')];
  const channelLines = createLines(stay.channel, languageCode);
  return stay.channelNote ? [...channelLines, createNoteLine('secondary')] : channelLines;
}

export function buildCheckInCard(trip, stay, requestedLanguageCode) {
  const countryCode = getRowCountryCode(trip, stay);
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(countryCode);
  const createField = (labelKey, lines) =>
    createBlock('field', lines, createLines(labelKey, languageCode));
  const nameLine = createStayNameLine('primary', stay, countryCode);
  const guestNameLine = createUserLine('primary', stay.guestName, {
    fieldRef: createStayFieldRef(stay, 'guestName'),
    isUnreadable: hasJapaneseScript(stay.guestName),
  });
  const bookingRefLine = createUserLine('primary', stay.bookingRef, {
    fieldRef: createStayFieldRef(stay, 'bookingRef'),
    countryCode,
  });

  return createCard({
    ref: { kind: 'checkIn', rowId: stay.id },
    type: 'checkIn',
    countryCode,
    languageCode,
    row: stay,
    title: nameLine,
    blocks: [
      createBlock('request', createLines('request', languageCode)),
      createField('guestName', [guestNameLine]),
      createField('bookingRef', [bookingRefLine]),
      createField('stayLength', createNightLines(stay, languageCode)),
      createField('channel', createChannelLines(stay, languageCode, countryCode)),
      createField('lodging', [nameLine]),
    ],
  });
}
