import { useTranslation } from 'react-i18next';

import { CardTextField } from '../components/forms/CardTextField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { FieldRow } from '../components/forms/FieldRow';
import { FormSection } from '../components/forms/FormSection';
import { TextField } from '../components/forms/TextField';
import { AddressFields } from '../components/stays/AddressFields';
import { ChannelFields } from '../components/stays/ChannelFields';
import { StayDatesField } from '../components/stays/StayDatesField';
import { RowCountryField } from '../components/trips/RowCountryField';
import { staySchema } from '../domain/schemas/staySchema';
import { prefillStay } from '../domain/trips/prefills';
import { findStayWarning } from '../domain/trips/textWarnings';
import { useRowEditor } from '../hooks/useRowEditor';

export function StayEditorScreen() {
  const { t } = useTranslation();
  const { trip, savedRow, updateCountryForDate, editorProps } = useRowEditor(
    'stays',
    staySchema,
    prefillStay,
  );
  const findWarning = (values, field) => findStayWarning(values, field, { trip, savedRow });

  return (
    <EditorScreen {...editorProps}>
      <CardTextField
        name="name"
        label={t('stays.name')}
        placeholder={t('stays.namePlaceholder')}
        autoCapitalize="words"
        findWarning={findWarning}
      />
      <AddressFields findWarning={findWarning} />
      <RowCountryField trip={trip} />
      <StayDatesField trip={trip} stayId={savedRow?.id} onChangeCheckIn={updateCountryForDate} />
      <FieldRow>
        <CardTextField
          name="guestName"
          label={t('stays.guestName')}
          placeholder={t('stays.guestNamePlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          findWarning={findWarning}
        />
        <CardTextField
          name="bookingRef"
          label={t('stays.bookingRef')}
          placeholder={t('stays.bookingRefPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          findWarning={findWarning}
        />
      </FieldRow>
      <ChannelFields findWarning={findWarning} />
      <FormSection icon="car" title={t('stays.taxiSection')} hint={t('stays.taxiSectionHint')}>
        <CardTextField name="localName" label={t('editor.localName')} findWarning={findWarning} />
        <CardTextField
          multiline
          name="localAddress"
          label={t('stays.localAddress')}
          findWarning={findWarning}
        />
        <TextField name="phone" label={t('stays.phone')} inputMode="tel" />
      </FormSection>
    </EditorScreen>
  );
}
