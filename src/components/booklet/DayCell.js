import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { splitDate } from '../../utils/calendarDates';
import { formatDateWithWeekday, formatMonth, formatWeekday } from '../../utils/formatDates';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export const MAX_CELL_SCALE = 1.5;
const DOT_SIZE = 5;

function describeCell(date, { t, language }) {
  if (!date) return { label: t('booklet.undated'), caption: t('booklet.undatedShort'), day: '…' };
  const { day } = splitDate(date);
  const caption = day === 1 ? formatMonth(date, language) : formatWeekday(date, language);
  return { label: formatDateWithWeekday(date, language), caption, day };
}

/** One day of the day strip. A dot marks a night with no stay, and an outline marks today. */
export const DayCell = memo(function DayCell({
  section,
  index,
  width,
  isSelected,
  isToday,
  onSelect,
}) {
  const { t, i18n } = useTranslation();
  const { label, caption, day } = describeCell(section.date, i18n);
  const textProps = {
    color: isSelected ? colors.onAccent : colors.text,
    maxFontSizeMultiplier: MAX_CELL_SCALE,
  };
  const dotColor = isSelected ? colors.onAccent : colors.warning;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={section.hasGap ? t('booklet.missingStay') : undefined}
      style={[styles.cell, { width }, isToday && styles.today, isSelected && styles.selected]}
      onPress={() => onSelect(index)}
    >
      <AppText variant="caption" fontSize={12} {...textProps}>
        {caption}
      </AppText>
      <AppText variant="header" fontSize={18} style={styles.day} {...textProps}>
        {day}
      </AppText>
      <View style={[styles.dot, section.hasGap && { backgroundColor: dotColor }]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colors.panel,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  day: { marginTop: -2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
