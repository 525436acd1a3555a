import { useTranslation } from 'react-i18next';

import { CardTextField } from '../components/forms/CardTextField';
import { DateTimeField } from '../components/forms/DateTimeField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { FieldRow } from '../components/forms/FieldRow';
import { SwitchField } from '../components/forms/SwitchField';
import { TextField } from '../components/forms/TextField';
import { describeOutsideTrip } from '../components/trips/describeRow';
import { RowCountryField } from '../components/trips/RowCountryField';
import { placeSchema } from '../domain/schemas/placeSchema';
import { isDateOutsideTrip } from '../domain/trips/dateWarnings';
import { prefillPlace } from '../domain/trips/prefills';
import { findPlaceWarning } from '../domain/trips/textWarnings';
import { useRowEditor } from '../hooks/useRowEditor';
import { useToday } from '../hooks/useStores';

export function PlaceEditorScreen() {
  const { t, i18n } = useTranslation();
  const today = useToday();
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
      <FieldRow>
        <DateTimeField
          isClearable
          name="date"
          label={t('common.date')}
          suggestedValue={isDateOutsideTrip(trip, today) ? trip.startDate : today}
          getWarning={(date) => isDateOutsideTrip(trip, date) && describeOutsideTrip(trip, i18n)}
          onChange={updateCountryForDate}
        />
        <DateTimeField isClearable name="time" mode="time" label={t('common.time')} />
      </FieldRow>
      <SwitchField
        name="isDestinationCard"
        icon="car"
        label={t('places.makeCard')}
        hint={t('places.makeCardHint')}
      />
      <TextField
        multiline
        name="note"
        label={t('places.note')}
        placeholder={t('places.notePlaceholder')}
      />
      <RowCountryField trip={trip} />
    </EditorScreen>
  );
}
