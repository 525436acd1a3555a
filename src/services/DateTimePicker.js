import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { splitDate } from '../utils/calendarDates';

// The native pickers exchange instants. Running them in UTC makes an instant equal to its
// wall-clock string in every time zone, including at times that daylight saving skips.
function toInstant(value, mode) {
  if (mode === 'time') {
    const [hour, minute] = value.split(':').map(Number);
    return new Date(Date.UTC(2000, 0, 1, hour, minute));
  }
  const { year, month, day } = splitDate(value);
  return new Date(Date.UTC(year, month - 1, day, 12));
}

function toWallClockValue(instant, mode) {
  const isoString = instant.toISOString();
  return mode === 'time' ? isoString.slice(11, 16) : isoString.slice(0, 10);
}

// The declarative Android component reopens whenever a callback's identity changes.
function AndroidPicker({ mode, value, isYearFirst, onConfirm, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toInstant(value, mode),
      timeZoneName: 'UTC',
      is24Hour: true,
      startOnYearSelection: isYearFirst,
      onValueChange: (event, instant) => onConfirm(toWallClockValue(instant, mode)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

// The iOS picker reports only changes, so the sheet's Done button confirms the shown value.
function IosPicker({ mode, value, language, accentColor, onConfirm, renderSheet }) {
  const [selectedValue, setSelectedValue] = useState(value);

  return renderSheet(
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={toInstant(selectedValue, mode)}
      timeZoneName="UTC"
      locale={language}
      themeVariant="dark"
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, instant) => setSelectedValue(toWallClockValue(instant, mode))}
    />,
    () => onConfirm(selectedValue),
  );
}

/**
 * A picker that is open while mounted. `mode` is `date` or `time`; `value` and the argument of
 * `onConfirm` are wall-clock strings. Where the picker is an inline view, it is placed with
 * `renderSheet(picker, confirmSelection)`.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
