import { useState } from 'react';

import { useFormField } from '../../hooks/useFormField';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

/** A form's text field. `getWarning(text)` returns a message that does not block saving. */
export function TextField({
  name,
  label,
  hint,
  getWarning,
  dependentFields,
  onChangeText,
  ...inputProps
}) {
  const { value, errorMessage, frameRef, inputRef, onChange, onBlur } = useFormField({
    name,
    label,
    dependentFields,
  });
  const text = value ?? '';
  const [input, setInput] = useState({ key: 0, defaultText: text, currentText: text });

  // The input is uncontrolled, so text set by the form, not by typing, needs a new input.
  if (text !== input.currentText) {
    setInput({ key: input.key + 1, defaultText: text, currentText: text });
  }

  function handleChangeText(currentText) {
    setInput({ ...input, currentText });
    onChange(currentText);
    onChangeText?.(currentText);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      errorMessage={errorMessage}
      warningMessage={getWarning?.(text)}
      hint={hint}
    >
      <TextBox
        key={input.key}
        ref={inputRef}
        label={label}
        defaultValue={input.defaultText}
        hasError={Boolean(errorMessage)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
