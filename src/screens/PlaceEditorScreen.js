import { useTranslation } from 'react-i18next';

import { CardTextField } from '../components/forms/CardTextField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { SwitchField } from '../components/forms/SwitchField';
import { TextField } from '../components/forms/TextField';
import { PlaceScheduleFields } from '../components/trips/PlaceScheduleFields';
import { RowCountryField } from '../components/trips/RowCountryField';
import { placeSchema } from '../domain/schemas/placeSchema';
import { prefillPlace } from '../domain/trips/prefills';
import { findPlaceWarning } from '../domain/trips/textWarnings';
import { useRowEditor } from '../hooks/useRowEditor';

export function PlaceEditorScreen() {
  const { t } = useTranslation();
  const { trip, updateCountryForDate, editorProps } = useRowEditor(
    'places',
    placeSchema,
    prefillPlace,
  );
  const findWarning = (values, field) => findPlaceWarning(values, field, { trip });

  return (
    <EditorScreen {...editorProps}>
      <CardTextField
        name="name"
        label={t('places.name')}
        placeholder={t('places.namePlaceholder')}
        findWarning={findWarning}
      />
      <CardTextField
        name="localName"
        label={t('editor.localName')}
        placeholder={t('places.localNamePlaceholder')}
        dependentFields={['name']}
        findWarning={findWarning}
      />
      <CardTextField
        multiline
        name="address"
        label={t('places.address')}
        findWarning={findWarning}
      />
      <PlaceScheduleFields trip={trip} onChangeDate={updateCountryForDate} />
      <SwitchField
        name="isDestinationCard"
        icon="car"
        label={t('places.makeCard')}
        hint={t('places.makeCardHint')}
      />
      <RowCountryField trip={trip} />
      <TextField
        multiline
        name="note"
        label={t('places.note')}
        placeholder={t('places.notePlaceholder')}
      />
    </EditorScreen>
  );
}
