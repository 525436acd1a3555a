import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';
import { Touchable } from '../../src/components/common/Touchable';
import { TextBox } from '../../src/components/forms/TextBox';
import { colors, radii, sizes, spacing } from '../../src/styles/tokens';
import {
  getWeekdayIndex,
  isValidDate,
  isValidTime,
  shiftDate,
  splitDate,
} from '../../src/utils/calendarDates';
import { formatWeekday } from '../../src/utils/formatDates';

const createArray = (length, getItem) => Array.from({ length }, (_, index) => getItem(index));
const HOURS = createArray(24, (index) => String(index).padStart(2, '0'));
const MINUTES = createArray(12, (index) => String(index * 5).padStart(2, '0'));

function GridCell({ text, label = text, columnCount, isSelected, onPress }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.cell, { width: `${99.9 / columnCount}%` }, isSelected && styles.selectedCell]}
      onPress={onPress}
    >
      <AppText color={isSelected ? colors.onAccent : colors.text}>{text}</AppText>
    </Touchable>
  );
}

function MonthGrid({ value, language, onChange }) {
  const month = value.slice(0, 7);
  const firstDate = `${month}-01`;
  const dates = createArray(42, (index) =>
    shiftDate(firstDate, index - getWeekdayIndex(firstDate)),
  );
  const selectMonthAt = (dayOffset) =>
    onChange(`${shiftDate(firstDate, dayOffset).slice(0, 7)}-01`);

  return (
    <View>
      <View style={styles.monthHeader}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => selectMonthAt(-1)} />
        <AppText variant="strong">{month.replace('-', ' / ')}</AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => selectMonthAt(31)} />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color={colors.supportingText}
            align="center"
            style={styles.weekColumn}
          >
            {formatWeekday(date, language)}
          </AppText>
        ))}
        {dates.map((date) =>
          date.startsWith(month) ? (
            <GridCell
              key={date}
              text={splitDate(date).day}
              label={date}
              columnCount={7}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ) : (
            <View key={date} style={[styles.cell, styles.weekColumn]} />
          ),
        )}
      </View>
    </View>
  );
}

function TimeGrid({ value, onChange }) {
  const [selectedHour, selectedMinute] = value.split(':');

  return (
    <View style={styles.grid}>
      {HOURS.map((hour) => (
        <GridCell
          key={hour}
          text={hour}
          columnCount={6}
          isSelected={hour === selectedHour}
          onPress={() => onChange(`${hour}:${selectedMinute}`)}
        />
      ))}
      {MINUTES.map((minute) => (
        <GridCell
          key={minute}
          text={`:${minute}`}
          columnCount={6}
          isSelected={minute === selectedMinute}
          onPress={() => onChange(`${selectedHour}:${minute}`)}
        />
      ))}
    </View>
  );
}

/** Stands in for the native picker with a grid, and a text input that takes the wall-clock string. */
export function FakeDateTimePicker({ mode, value, language, onConfirm, renderSheet }) {
  const [text, setText] = useState(value);
  const isValid = mode === 'time' ? isValidTime(text) : isValidDate(text);
  const selectedValue = isValid ? text : value;
  const Grid = mode === 'time' ? TimeGrid : MonthGrid;

  return renderSheet(
    <View style={styles.picker}>
      <TextBox label="Picker value" value={text} hasError={!isValid} onChangeText={setText} />
      <Grid value={selectedValue} language={language} onChange={setText} />
    </View>,
    () => onConfirm(selectedValue),
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekColumn: { width: `${99.9 / 7}%` },
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selectedCell: { backgroundColor: colors.accent },
});
