import { useFormField } from '../../hooks/useFormField';
import { FieldFrame } from './FieldFrame';
import { FieldTextBox } from './FieldTextBox';

/** A form's text field. `getWarning(text)` returns a message that does not block saving. */
export function TextField({ name, label, hint, getWarning, dependentFields, ...inputProps }) {
  const { frameRef, ...field } = useFormField({ name, label, dependentFields });

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      errorMessage={field.errorMessage}
      warningMessage={getWarning?.(field.value ?? '')}
      hint={hint}
    >
      <FieldTextBox field={field} label={label} {...inputProps} />
    </FieldFrame>
  );
}
