// item: { id, type, status, fieldRef }. `status` is `done`, `missing` or `unreadable`. `type` is
//   field    a value that a card shows
//   stayGap  a run of nights with no stay; `fieldRef.initialValues` has its dates
//   nights   stands in for the gaps when there are none, and has no `fieldRef`
//   diet     the diet question
import { findStayGaps } from './nightCoverage';

function createFieldItem(fieldRef, status) {
  const { collection, rowId, field } = fieldRef;
  return { id: [collection, rowId, field].join(':'), type: 'field', status, fieldRef };
}

/** A value picked from a list becomes bundled text on its card, and such a line has no `fieldRef`. */
function listPickedItems(trip) {
  const tripFieldRefs = ['purpose', 'occupation']
    .filter((field) => trip[field] && trip[field] !== 'other')
    .map((field) => ({ name: field, collection: 'trip', field }));
  const channelFieldRefs = trip.stays
    .filter((stay) => stay.channel && stay.channel !== 'other' && !stay.channelNote)
    .map((stay) => ({ name: 'channel', collection: 'stays', rowId: stay.id, field: 'channel' }));
  return [...tripFieldRefs, ...channelFieldRefs].map((ref) => createFieldItem(ref, 'done'));
}

function listFieldItems(trip, cards) {
  const lines = cards.flatMap((card) => card.blocks).flatMap((block) => block.lines);
  const items = [
    ...listPickedItems(trip),
    ...lines.filter((line) => line.fieldRef).map((line) => createFieldItem(line.fieldRef, 'done')),
    ...cards.flatMap((card) => card.missingFields).map((ref) => createFieldItem(ref, 'missing')),
    ...cards
      .flatMap((card) => card.unreadableFields)
      .map((ref) => createFieldItem(ref, 'unreadable')),
  ];
  // A field on several cards counts once, and its last status in `items` wins.
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function listNightItems(trip, gaps) {
  if (trip.startDate === trip.endDate) return [];
  if (gaps.length === 0) return [{ id: 'nights', type: 'nights', status: 'done' }];
  return gaps.map((gap) => ({
    id: `stayGap:${gap.checkIn}`,
    type: 'stayGap',
    status: 'missing',
    fieldRef: { collection: 'stays', field: 'name', initialValues: gap },
  }));
}

function createDietItem({ dietProfiles: [profile] }) {
  return {
    id: 'diet',
    type: 'diet',
    status: profile ? 'done' : 'missing',
    fieldRef: { collection: 'dietProfiles', rowId: profile?.id },
  };
}

/** Returns `{ openItems, doneItems, percentage }` for `trip` and its built `cards`. */
export function buildChecklist(trip, cards) {
  const gaps = findStayGaps(trip);
  // A gap already asks for the first stay, and a trip with no night cannot have one.
  const shouldAskForLodging = gaps.length === 0 && trip.startDate < trip.endDate;
  const items = [
    ...listNightItems(trip, gaps),
    ...listFieldItems(trip, cards).filter(
      (item) => shouldAskForLodging || item.fieldRef.name !== 'lodging',
    ),
    createDietItem(trip),
  ];
  const doneItems = items.filter((item) => item.status === 'done');

  return {
    openItems: items.filter((item) => item.status !== 'done'),
    doneItems,
    // Rounding down keeps 100 for a checklist with nothing open.
    percentage: Math.floor((doneItems.length * 100) / items.length),
  };
}
