import { useTranslation } from 'react-i18next';

import { CountryField } from '../forms/CountryField';

/** The country of a stay or place, which is the destination of `trip` unless another is picked. */
export function RowCountryField({ trip }) {
  const { t } = useTranslation();

  return (
    <CountryField
      name="countryCode"
      label={t('editor.country')}
      hint={t('editor.countryHint')}
      fallbackCode={trip.destinationCode}
    />
  );
}
