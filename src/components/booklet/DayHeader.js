import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddPlaceAction } from '../../hooks/useAddPlaceAction';
import { colors, sizes, spacing } from '../../styles/tokens';
import { formatDateWithWeekday } from '../../utils/formatDates';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';

function DayCaption({ day: { dayNumber, entries } }) {
  const { t } = useTranslation();
  const hasOnlyFlights = entries.every(({ type }) => type === 'flight' || type === 'arrival');
  if (!dayNumber && !hasOnlyFlights)
    return <Tag label={t('booklet.outsideTrip')} color={colors.warning} />;

  return (
    <AppText variant="caption" color={colors.supportingText}>
      {dayNumber ? t('booklet.dayNumber', { dayNumber }) : t('booklet.travelDay')}
    </AppText>
  );
}

function AddPlaceButton({ date }) {
  const addPlaceAction = useAddPlaceAction(date);
  return <IconButton {...addPlaceAction} color={colors.accent} backgroundColor="transparent" />;
}

/** The heading of a day, or of the undated places when `section.date` is null. */
export function DayHeader({ section, isToday }) {
  const { t, i18n } = useTranslation();
  const { date, entries } = section;

  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <AppText role="heading" variant="header" fontSize={18}>
          {date ? formatDateWithWeekday(date, i18n.language) : t('booklet.undated')}
        </AppText>
        {date && <DayCaption day={section} />}
        {isToday && <Tag label={t('booklet.today')} color={colors.highlight} />}
      </View>
      {date && entries[0].type !== 'emptyDay' && <AddPlaceButton date={date} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
