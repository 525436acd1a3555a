import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorContext } from '../context/EditorContext';
import { LIMITS_BY_ERROR } from '../domain/schemas/fieldSchemas';

/**
 * Connects a field component to the enclosing form. When the form focuses the field, the view at
 * `frameRef` scrolls into sight and the text input at `inputRef`, if any, takes the keyboard.
 * `dependentFields` are validated again when this field changes.
 */
export function useFormField({ name, label, dependentFields }) {
  const { t } = useTranslation();
  const { focusField, scrollToView } = useContext(EditorContext);
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ name, rules: { deps: dependentFields } });
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      // The form focuses from a timer, which can fire after the field has unmounted.
      if (frameRef.current) scrollToView?.(frameRef.current);
      inputRef.current?.focus();
    },
  }));

  const errorCode = fieldState.error?.message;

  return {
    value,
    errorMessage:
      errorCode && t(`validation.${errorCode}`, { label, limit: LIMITS_BY_ERROR[errorCode] }),
    isFocusTarget: focusField === name,
    frameRef,
    inputRef,
    onChange,
    onBlur,
    /** Sets and validates the value, for controls that have no blur event. */
    commitValue(nextValue) {
      onChange(nextValue);
      onBlur();
    },
  };
}
