import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import bookingSites from '../../data/bookingSites.json';
import { getInterfaceName } from '../../data/getInterfaceName';
import { BOOKING_CHANNELS } from '../../domain/schemas/staySchema';
import { CardTextField } from '../forms/CardTextField';
import { PickerField } from '../forms/PickerField';
import { PickListField } from '../forms/PickListField';

/** A stay's booking channel and its note, which is cleared when the channel changes. */
export function ChannelFields({ findWarning }) {
  const { t, i18n } = useTranslation();
  const { setValue } = useFormContext();
  const channel = useWatch({ name: 'channel', exact: true });
  const noteProps = channel && {
    name: 'channelNote',
    label: t(`channels.${channel}.noteLabel`),
    placeholder: t(`channels.${channel}.notePlaceholder`),
    findWarning,
  };
  const siteOptions = bookingSites.map(({ name, nameJa }) => ({
    value: name,
    label: getInterfaceName({ nameEn: name, nameJa }, i18n.language),
  }));

  return (
    <>
      <PickerField
        name="channel"
        label={t('stays.channel')}
        options={BOOKING_CHANNELS.map((value) => ({ value, label: t(`channels.${value}.name`) }))}
        onChange={() => setValue('channelNote', null, { shouldDirty: true, shouldValidate: true })}
      />
      {channel === 'bookingSite' ? (
        <PickListField {...noteProps} options={siteOptions} />
      ) : (
        channel && <CardTextField {...noteProps} />
      )}
    </>
  );
}
