import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardTextField } from '../forms/CardTextField';
import { AddressSearchField } from './AddressSearchField';

/** A stay's address, picked from a search or typed. Only a picked address has coordinates. */
export function AddressFields({ findWarning }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const filledNameRef = useRef(null);

  function setCoordinates(lat, lng) {
    setValue('lat', lat);
    setValue('lng', lng);
  }

  /** Keeps a name that the user typed, and replaces one that came from an earlier result. */
  function fillName(name) {
    const currentName = getValues('name');
    if (currentName && currentName !== filledNameRef.current) return;
    filledNameRef.current = name;
    setValue('name', name);
  }

  function fillAddress({ label, name, lat, lng }) {
    setCoordinates(lat, lng);
    fillName(name);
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
