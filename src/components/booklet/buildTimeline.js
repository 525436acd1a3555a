import { buildBooklet } from '../../domain/booklet/buildBooklet';
import { createPlaceEntry } from '../../domain/booklet/listRowEntries';

function listSections(trip) {
  const { days, undatedPlaces } = buildBooklet(trip);
  if (undatedPlaces.length === 0) return days;
  const entries = undatedPlaces.map((place) => createPlaceEntry(trip, place));
  return [...days, { date: null, entries }];
}

/**
 * Flattens the booklet of `trip` into the `items` of one list. `sections` are its days, then the
 * undated places with a null `date`; `headerIndex` is a section's position in `items`.
 */
export function buildTimeline(trip) {
  const sections = [];
  const items = [];

  listSections(trip).forEach((section, sectionIndex) => {
    const { date, entries, isStayExempt } = section;
    const hasGap = entries.some((entry) => entry.type === 'missingStay');
    sections.push({ date, hasGap, headerIndex: items.length });
    items.push({ id: `header:${date}`, type: 'header', sectionIndex, section });
    items.push(...entries.map((entry) => ({ ...entry, sectionIndex })));
    if (isStayExempt) items.push({ id: `exempt:${date}`, type: 'exemptNight', sectionIndex, date });
  });

  return { sections, items };
}
