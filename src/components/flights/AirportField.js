import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findAirport, getAirportNames } from '../../data/airports';
import { useFormField } from '../../hooks/useFormField';
import { FieldFrame } from '../forms/FieldFrame';
import { SelectBox } from '../forms/SelectBox';
import { AirportSheet } from './AirportSheet';

/** A form's airport code. Its sheet first suggests the airports of `countryCodes`. */
export function AirportField({ name, label, countryCodes }) {
  const { t, i18n } = useTranslation();
  const { value, errorMessage, isFocusTarget, frameRef, commitValue } = useFormField({
    name,
    label,
  });
  const [isOpen, setIsOpen] = useState(isFocusTarget);
  const airport = findAirport(value);

  function selectAirport(code) {
    setIsOpen(false);
    commitValue(code);
  }

  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={errorMessage}>
      <SelectBox
        label={label}
        valueText={airport ? `${value} ${getAirportNames(airport, i18n.language).city}` : value}
        placeholder={t('airports.select')}
        isOpen={isOpen}
        hasError={Boolean(errorMessage)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AirportSheet
          title={label}
          countryCodes={countryCodes}
          isClearable={Boolean(value)}
          onSelect={selectAirport}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
