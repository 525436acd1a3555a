import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../forms/FieldRow';
import { AirportField } from './AirportField';

/** A flight's two airports. The direction decides at which end Japan's airports come first. */
export function RouteFields({ destinationCode }) {
  const { t } = useTranslation();
  const direction = useWatch({ name: 'direction' });
  const listCountryCodes = (isInJapan) =>
    isInJapan ? ['JP', destinationCode] : [destinationCode, 'JP'];

  return (
    <FieldRow>
      <AirportField
        name="fromIata"
        label={t('flights.from')}
        countryCodes={listCountryCodes(direction === 'outbound')}
      />
      <AirportField
        name="toIata"
        label={t('flights.to')}
        countryCodes={listCountryCodes(direction === 'return')}
      />
    </FieldRow>
  );
}
