import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardTextField } from '../forms/CardTextField';
import { AddressSearchField } from './AddressSearchField';

/** A stay's address, picked from a search or typed. Only a picked address has coordinates. */
export function AddressFields({ findWarning }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  function setCoordinates(lat, lng) {
    setValue('lat', lat);
    setValue('lng', lng);
  }

  function fillAddress({ label, name, lat, lng }) {
    setCoordinates(lat, lng);
    if (name && !getValues('name')) setValue('name', name);
    setValue('address', label, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <AddressSearchField onSelect={fillAddress} />
      <CardTextField
        multiline
        name="address"
        label={t('stays.address')}
        placeholder={t('stays.addressPlaceholder')}
        findWarning={findWarning}
        onChangeText={() => setCoordinates(null, null)}
      />
    </>
  );
}
