import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listTripCountryCodes } from '../../domain/trips/tripCountries';
import { FieldRow } from '../forms/FieldRow';
import { AirportField } from './AirportField';

/** A flight's two airports. The direction decides which country's airports each suggests first. */
export function RouteFields({ trip }) {
  const { t } = useTranslation();
  const direction = useWatch({ name: 'direction' });
  const visitedCodes = listTripCountryCodes(trip);
  const foreignCodes = direction === 'return' ? visitedCodes.toReversed() : visitedCodes;
  const listCountryCodes = (isInJapan) =>
    isInJapan ? ['JP', ...foreignCodes] : [...foreignCodes, 'JP'];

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
