import { countNights } from '../../domain/trips/durations';
import { formatMonthDay } from '../../utils/formatDates';

const SUMMARY_ITEM_COUNT = 2;

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

function getItemName({ type, fieldRef }, { t, language }) {
  if (type === 'field') return t(`cards.fields.${fieldRef.name}`);
  if (type === 'stayGap')
    return t('checklist.stayGap', {
      date: formatMonthDay(fieldRef.initialValues.checkIn, language),
    });
  return t(type === 'diet' ? 'checklist.diet' : 'checklist.nights');
}

/** Names the row that has the field, which tells apart the same field of several rows. */
function getRowName({ collection, rowId }, trip, { t, language }) {
  const row = trip[collection].find(({ id }) => id === rowId);
  const name = row.name ?? row.localName ?? row.flightNo ?? row.personName;
  if (name || collection !== 'stays') return name;
  return t('cards.nightsFrom', {
    date: formatMonthDay(row.checkIn, language),
    count: countNights(row),
  });
}

function getItemDetail({ type, status, fieldRef }, trip, i18n) {
  if (type === 'stayGap')
    return i18n.t('checklist.stayGapHint', { count: countNights(fieldRef.initialValues) });
  if (type === 'diet' && status === 'missing') return i18n.t('checklist.dietHint');
  return type === 'field' && fieldRef.rowId ? getRowName(fieldRef, trip, i18n) : null;
}

/** Returns the `title` and `subtitle` of a checklist item of `trip`, in the language of `i18n`. */
export function describeChecklistItem(item, trip, i18n) {
  return {
    title: capitalizeText(getItemName(item, i18n)),
    subtitle: getItemDetail(item, trip, i18n),
  };
}

/** Returns one line that names the first of `openItems`. */
export function summarizeOpenItems(openItems, i18n) {
  const names = openItems.slice(0, SUMMARY_ITEM_COUNT).map((item) => getItemName(item, i18n));
  const summary = capitalizeText([...new Set(names)].join(i18n.t('common.separator')));
  return openItems.length > SUMMARY_ITEM_COUNT ? i18n.t('checklist.andMore', { summary }) : summary;
}
