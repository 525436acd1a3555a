import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldWarning } from '../../hooks/useFieldWarning';
import { useFormField } from '../../hooks/useFormField';
import { OptionSheet } from '../common/OptionSheet';
import { FieldFrame } from './FieldFrame';
import { FieldTextBox } from './FieldTextBox';
import { SelectBox } from './SelectBox';

const OTHER_VALUE = 'other';
const NO_VALUE = 'none';

/** A form field that holds the `value` of one of `options`, or the text typed under "Other". */
export function PickListField({ name, label, options, placeholder, findWarning }) {
  const { t } = useTranslation();
  const { frameRef, ...field } = useFormField({ name, label });
  const warningMessage = useFieldWarning(name, findWarning);
  const listedOption = options.find((option) => option.value === field.value);
  const [isOther, setIsOther] = useState(Boolean(field.value) && !listedOption);
  const [isOpen, setIsOpen] = useState(field.isFocusTarget && !isOther);

  const otherOption = { value: OTHER_VALUE, label: t('editor.other') };
  const selectedOption = isOther ? otherOption : listedOption;
  const clearOptions = selectedOption ? [{ value: NO_VALUE, label: t('editor.noSelection') }] : [];

  function selectOption(value) {
    if (value === selectedOption?.value) return;
    setIsOther(value === OTHER_VALUE);
    field.commitValue(value === OTHER_VALUE || value === NO_VALUE ? null : value);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      errorMessage={field.errorMessage}
      warningMessage={warningMessage}
    >
      <SelectBox
        label={label}
        valueText={selectedOption?.label}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOther && (
        <FieldTextBox
          field={field}
          label={t('editor.otherText', { label })}
          placeholder={placeholder}
        />
      )}
      {isOpen && (
        <OptionSheet
          title={label}
          options={[...options, otherOption, ...clearOptions]}
          selectedValue={selectedOption?.value}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
