import { useFormField } from '../../hooks/useFormField';
import { joinDateTime } from '../../utils/calendarDates';
import { ClearButton } from '../forms/ClearButton';
import { DateTimeBox } from '../forms/DateTimeBox';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldRow } from '../forms/FieldRow';

/** Splits a form's date-time, in which either side of the `T` is empty until it is picked. */
export function splitPartialDateTime(value) {
  const [date, time] = (value ?? '').split('T');
  return { date: date || null, time: time || null };
}

/** One `YYYY-MM-DDTHH:mm` value picked in two controls, because Android has no combined picker. */
export function LocalDateTimeField({
  name,
  label,
  dateLabel,
  timeLabel,
  suggestedDate,
  isClearable,
}) {
  const { value, errorMessage, frameRef, onChange } = useFormField({ name, label });
  const { date, time } = splitPartialDateTime(value);
  const hasError = Boolean(errorMessage);

  return (
    <FieldFrame ref={frameRef} errorMessage={errorMessage}>
      <FieldRow>
        <FieldFrame label={dateLabel}>
          <DateTimeBox
            label={dateLabel}
            value={date}
            suggestedValue={suggestedDate}
            hasError={hasError && !date}
            onChange={(nextDate) => onChange(joinDateTime(nextDate, time ?? ''))}
          />
        </FieldFrame>
        <FieldFrame label={timeLabel}>
          <DateTimeBox
            mode="time"
            label={timeLabel}
            value={time}
            hasError={hasError && !time}
            onChange={(nextTime) => onChange(joinDateTime(date ?? '', nextTime))}
          />
        </FieldFrame>
      </FieldRow>
      {isClearable && Boolean(value) && (
        <ClearButton label={label} onPress={() => onChange(null)} />
      )}
    </FieldFrame>
  );
}
