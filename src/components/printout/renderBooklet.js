import { createPlaceEntry } from '../../domain/booklet/listRowEntries';
import { detectTextLanguage } from '../../domain/cards/readability';
import { getRowCountryCode } from '../../domain/trips/tripCountries';
import { formatDateWithWeekday } from '../../utils/formatDates';
import { html } from '../../utils/html';
import { describeEntry } from '../booklet/describeEntry';
import { renderText } from './renderText';

// On screen the address is one tap away, so `describeEntry` leaves it out.
const ENTRY_TYPES_WITH_ADDRESS = ['checkIn', 'place'];

function renderEntryLine(time, content) {
  return html`<div class="entry">
    <p class="entry-time">${time}</p>
    <div class="entry-text">${content}</div>
  </div>`;
}

function renderEntry(entry, trip, i18n) {
  const { time, title, titleLanguageCode, subtitle, subtitleLanguageCode, note } = describeEntry(
    entry,
    i18n,
  );
  if (!entry.row) return renderEntryLine(time, html`<p class="entry-gap">${title}</p>`);

  const { address } = entry.row;
  const shouldAddAddress =
    ENTRY_TYPES_WITH_ADDRESS.includes(entry.type) && address !== null && address !== subtitle;
  const countryCode = getRowCountryCode(trip, entry.row);

  return renderEntryLine(time, [
    renderText('entry-title', title, titleLanguageCode ?? i18n.language),
    renderText('entry-subtitle', subtitle, subtitleLanguageCode ?? i18n.language),
    shouldAddAddress &&
      renderText('entry-detail', address, detectTextLanguage(address, countryCode)),
    renderText('entry-detail', note, i18n.language),
  ]);
}

function renderGroup(title, caption, entryLines) {
  return html`
    <div class="unbroken">
      <div class="day">
        <header class="day-header">
          <h3>${title}</h3>
          <p>${caption}</p>
        </header>
        <div class="day-entries">${entryLines}</div>
      </div>
    </div>
  `;
}

function renderDay({ date, dayNumber, isStayExempt, entries }, trip, i18n) {
  const { t, language } = i18n;

  return renderGroup(
    formatDateWithWeekday(date, language),
    dayNumber && t('booklet.dayNumber', { dayNumber }),
    [
      entries.map((entry) => renderEntry(entry, trip, i18n)),
      isStayExempt && renderEntryLine(t('booklet.night'), t('booklet.exemptNight')),
    ],
  );
}

/** Returns a row for each day of the booklet, and one for its undated places. */
export function renderBookletRows({ days, undatedPlaces }, trip, i18n) {
  const dayRows = days.map((day) => renderDay(day, trip, i18n));
  if (undatedPlaces.length === 0) return dayRows;

  const entryLines = undatedPlaces.map((place) =>
    renderEntry(createPlaceEntry(trip, place), trip, i18n),
  );
  return [...dayRows, renderGroup(i18n.t('booklet.undated'), null, entryLines)];
}
