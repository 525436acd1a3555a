import { countNights } from '../../domain/trips/durations';
import { formatMonthDay } from '../../utils/formatDates';
import { capitalizeText } from '../../utils/formatText';
import { describeDietProfile } from '../allergy/describeDietProfile';
import { describeRow } from '../trips/describeRow';

function getItemName({ type, fieldRef }, { t, language }) {
  if (type === 'field') return t(`cards.fields.${fieldRef.name}`);
  if (type === 'stayGap')
    return t('checklist.stayGap', {
      date: formatMonthDay(fieldRef.initialValues.checkIn, language),
    });
  return t(type === 'diet' ? 'checklist.diet' : 'checklist.nights');
}

/** Names the row that has the field. A stay with no name goes by its dates. */
function getRowName({ collection, rowId }, trip, i18n) {
  const row = trip[collection].find(({ id }) => id === rowId);
  if (collection === 'dietProfiles') return describeDietProfile(row, i18n).title;
  const { title, subtitle } = describeRow(trip, collection, row, i18n);
  return collection === 'stays' && !row.name && !row.localName ? subtitle : title;
}

function getOpenItemDetail({ type, fieldRef }, trip, i18n) {
  const { t } = i18n;
  if (type === 'diet') return t('checklist.dietHint');
  if (type === 'stayGap')
    return t('checklist.stayGapHint', { count: countNights(fieldRef.initialValues) });
  if (!fieldRef.rowId) return null;
  return t(`checklist.rowLabels.${fieldRef.collection}`, {
    name: getRowName(fieldRef, trip, i18n),
  });
}

/** Returns the `title` and `subtitle` of an open checklist item of `trip`. */
export function describeOpenItem(item, trip, i18n) {
  return {
    title: capitalizeText(getItemName(item, i18n)),
    subtitle: getOpenItemDetail(item, trip, i18n),
  };
}

/** Returns the record that the done `items` share as `title`, and their fields as `subtitle`. */
export function describeDoneItems(items, trip, i18n) {
  const [{ type, fieldRef }] = items;
  const names = new Set(items.map((item) => getItemName(item, i18n)));
  const nameList = capitalizeText([...names].join(i18n.t('common.separator')));
  if (type !== 'field') return { title: nameList };

  return {
    title: fieldRef.rowId ? getRowName(fieldRef, trip, i18n) : i18n.t('tripEditor.immigration'),
    subtitle: nameList,
  };
}
