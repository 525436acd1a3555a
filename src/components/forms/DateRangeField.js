import { useFormField } from '../../hooks/useFormField';
import { DateTimeBox } from './DateTimeBox';
import { FieldFrame } from './FieldFrame';
import { FieldRow } from './FieldRow';

/**
 * Two date fields, each `{ name, label }`, that share one full-width message area. For a valid
 * range, `describeRange(startDate, endDate)` returns `{ lengthText, warningMessage }`.
 */
export function DateRangeField({ start, end, describeRange, onChangeStart }) {
  const { frameRef: startFrameRef, ...startField } = useFormField(start);
  const { frameRef: endFrameRef, ...endField } = useFormField(end);
  const errorMessage = startField.errorMessage ?? endField.errorMessage;
  const isValidRange = !errorMessage && startField.value && startField.value <= endField.value;
  const { lengthText, warningMessage } = isValidRange
    ? describeRange(startField.value, endField.value)
    : {};

  function changeStartDate(date) {
    startField.commitValue(date);
    // The range's error belongs to the end field, which is not validated while it is still empty.
    if (endField.value) endField.onBlur();
    onChangeStart?.(date);
  }

  return (
    <FieldFrame errorMessage={errorMessage} warningMessage={warningMessage}>
      <FieldRow>
        <FieldFrame ref={startFrameRef} label={start.label}>
          <DateTimeBox
            label={start.label}
            value={startField.value}
            suggestedValue={endField.value}
            hasError={Boolean(startField.errorMessage)}
            onChange={changeStartDate}
          />
        </FieldFrame>
        <FieldFrame ref={endFrameRef} label={end.label} detail={lengthText}>
          <DateTimeBox
            label={end.label}
            value={endField.value}
            suggestedValue={startField.value}
            hasError={Boolean(endField.errorMessage)}
            onChange={endField.commitValue}
          />
        </FieldFrame>
      </FieldRow>
    </FieldFrame>
  );
}
