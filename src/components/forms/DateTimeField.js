import { useFormField } from '../../hooks/useFormField';
import { DateTimeBox } from './DateTimeBox';
import { FieldFrame } from './FieldFrame';

/** A form's date or time field. `getWarning(value)` returns a message that does not block saving. */
export function DateTimeField({
  name,
  label,
  hint,
  getWarning,
  dependentFields,
  onChange,
  ...boxProps
}) {
  const { value, errorMessage, frameRef, commitValue } = useFormField({
    name,
    label,
    dependentFields,
  });

  function changeValue(nextValue) {
    commitValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      errorMessage={errorMessage}
      warningMessage={value && getWarning?.(value)}
      hint={hint}
    >
      <DateTimeBox
        label={label}
        value={value}
        hasError={Boolean(errorMessage)}
        onChange={changeValue}
        {...boxProps}
      />
    </FieldFrame>
  );
}
