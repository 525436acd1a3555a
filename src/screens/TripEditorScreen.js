import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/common/Notice';
import { CountryField } from '../components/forms/CountryField';
import { DateRangeField } from '../components/forms/DateRangeField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { TextField } from '../components/forms/TextField';
import { ImmigrationFields } from '../components/trips/ImmigrationFields';
import { TripRowSections } from '../components/trips/TripRowSections';
import { tripSchema } from '../domain/schemas/tripSchema';
import { countTripDays } from '../domain/trips/durations';
import { prefillTrip } from '../domain/trips/prefills';
import { useEditorForm } from '../hooks/useEditorForm';
import { useSnackbarStore, useTripStore } from '../hooks/useStores';

export function TripEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { activeTrip, shelvedTrips, createTrip, updateActiveTrip, shelveActiveTrip, deleteTrip } =
    useTripStore((state) => state);
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const [isNew, setIsNew] = useState(route.params?.isNew || !activeTrip);
  // Read once, because saving a new trip makes that trip the active one.
  const [initialActiveTrip] = useState(activeTrip);
  const earlierTrips = initialActiveTrip ? [...shelvedTrips, initialActiveTrip] : shelvedTrips;
  const trip = isNew ? null : activeTrip;
  const tripToShelve = isNew ? initialActiveTrip : null;
  // The form clones its values on every keystroke, so the trip's arrays stay out of it.
  const { flights, stays, places, dietProfiles, stayExemptDates, ...defaultValues } =
    trip ?? prefillTrip(earlierTrips);
  const form = useEditorForm(tripSchema, defaultValues);
  const saveTrip = isNew ? createTrip : updateActiveTrip;

  async function saveAndContinue(values) {
    await saveTrip(values);
    setIsNew(false);
  }

  async function saveAndShelve(values) {
    await saveTrip(values);
    await shelveActiveTrip();
    showSnackbar(t('tripEditor.shelved'));
  }

  // Both close down to Home, because the screens under this one show the trip that has gone.
  const removalProps = trip && {
    secondarySave: {
      label: t('tripEditor.shelve'),
      icon: 'library-outline',
      onSave: saveAndShelve,
      closeScreen: navigation.popToTop,
    },
    deletion: {
      label: t('tripEditor.delete'),
      title: t('tripEditor.deleteTitle'),
      message: t('tripEditor.deleteMessage'),
      onDelete: () => deleteTrip(trip.id),
      closeScreen: navigation.popToTop,
    },
  };

  return (
    <EditorScreen
      title={isNew ? t('tripEditor.newTitle') : t('tripEditor.editTitle')}
      form={form}
      onSave={saveTrip}
      {...removalProps}
    >
      {tripToShelve && (
        <Notice icon="library-outline" message={t('tripEditor.shelvesActiveTrip')} />
      )}
      <CountryField
        name="destinationCode"
        label={t('tripEditor.destination')}
        hint={t('tripEditor.destinationHint')}
      />
      <DateRangeField
        start={{ name: 'startDate', label: t('tripEditor.startDate') }}
        end={{ name: 'endDate', label: t('tripEditor.endDate') }}
        describeRange={(startDate, endDate) => ({
          lengthText: t('common.dayCount', { count: countTripDays({ startDate, endDate }) }),
        })}
      />
      <TextField
        name="title"
        label={t('tripEditor.title')}
        placeholder={t('tripEditor.titlePlaceholder')}
      />
      <ImmigrationFields />
      <TripRowSections
        trip={trip}
        tripToShelve={tripToShelve}
        willCopyProfiles={isNew && earlierTrips.length > 0}
        onSaveTrip={saveAndContinue}
      />
    </EditorScreen>
  );
}
