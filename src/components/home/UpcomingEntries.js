import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useClockStore, useToday } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { getDatePart, getTimePart, shiftDate } from '../../utils/calendarDates';
import { formatMonthDay } from '../../utils/formatDates';
import { describeEntry } from '../booklet/describeEntry';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { COLLECTION_ICONS } from '../trips/collectionIcons';

/** Returns both times while the phone is not on Japan time, with Japan's date when that differs. */
function describeClocks({ localDateTime, japanDateTime, today }, { t, language }) {
  if (localDateTime === japanDateTime) return null;
  const japanDate = getDatePart(japanDateTime);
  const datePrefix = japanDate === today ? '' : `${formatMonthDay(japanDate, language)} `;
  return t('home.clocks', {
    localTime: getTimePart(localDateTime),
    japanTime: datePrefix + getTimePart(japanDateTime),
  });
}

function describeDate(date, today, { t, language }) {
  if (date === today) return t('booklet.today');
  return date === shiftDate(today, 1) ? t('booklet.tomorrow') : formatMonthDay(date, language);
}

function UpcomingRow({ entry }) {
  const today = useToday();
  const { i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const isNarrow = useIsNarrow();
  const { icon, iconColor } = COLLECTION_ICONS[entry.collection];
  const { time, note, ...textProps } = describeEntry(entry, i18n);
  // A date-line flight can be filed on the day before it departs.
  const date = entry.type === 'flight' ? getDatePart(entry.row.departLocal) : entry.date;

  return (
    <ListRow
      {...textProps}
      icon={isNarrow ? null : icon}
      iconColor={iconColor}
      numberOfLines={entry.type === 'flight' ? undefined : 2}
      trailing={
        <View style={styles.schedule}>
          <AppText variant="caption" color={colors.supportingText}>
            {describeDate(date, today, i18n)}
          </AppText>
          {Boolean(time) && <AppText variant="strong">{time}</AppText>}
        </View>
      }
      onPress={() => openEditor({ collection: entry.collection, rowId: entry.row.id })}
    >
      {Boolean(note) && (
        <AppText variant="caption" color={colors.supportingText} numberOfLines={1}>
          {note}
        </AppText>
      )}
    </ListRow>
  );
}

/** The next booklet `entries`, under the local time and Japan's. */
export function UpcomingEntries({ entries }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const clocksText = useClockStore((state) => describeClocks(state, i18n));

  return (
    <>
      <SectionTitle title={t('home.upcoming')} detail={clocksText} />
      <ListGroup>
        {entries.map((entry) => (
          <UpcomingRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <ListRow
            icon="add"
            title={t('home.noUpcoming')}
            subtitle={t('home.addPlace')}
            onPress={() => openEditor({ collection: 'places' })}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { alignItems: 'flex-end' },
});
