import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../common/Flag';
import { OptionSheet } from '../common/OptionSheet';
import { PickerPill } from '../common/PickerPill';
import { listCountryOptions } from './listCountryOptions';

/** The header control that names `countryCode` and opens the list of countries. */
export function CountryPill({ countryCode, onSelect }) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = listCountryOptions(i18n.language);

  return (
    <>
      <PickerPill
        label={t('emergency.country')}
        valueText={options.find(({ value }) => value === countryCode).label}
        leading={<Flag countryCode={countryCode} size={22} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('emergency.country')}
          options={options}
          selectedValue={countryCode}
          onSelect={onSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
