import { useState } from 'react';

import { TextBox } from './TextBox';

/** The text input of `field`, from `useFormField`. Typing calls `onChangeText(text, previousText)`. */
export function FieldTextBox({ field, onChangeText, ...inputProps }) {
  const { value, errorMessage, inputRef, onChange, onBlur } = field;
  const text = value ?? '';
  // A field that started as null returns to null, or the form would count it as changed.
  const [emptyValue] = useState(value === null ? null : '');
  const [input, setInput] = useState({ key: 0, defaultText: text, currentText: text });

  // The input is uncontrolled, so text set by the form, not by typing, needs a new input.
  if (text !== input.currentText) {
    setInput({ key: input.key + 1, defaultText: text, currentText: text });
  }

  function handleChangeText(currentText) {
    setInput({ ...input, currentText });
    onChange(currentText || emptyValue);
    onChangeText?.(currentText, text);
  }

  return (
    <TextBox
      key={input.key}
      ref={inputRef}
      defaultValue={input.defaultText}
      hasError={Boolean(errorMessage)}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
