import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { prefillCountryCode } from '../domain/trips/prefills';
import { useEditorForm } from './useEditorForm';
import { useActiveTrip, useTripStore } from './useStores';

/**
 * Edits the row of `collection` that the route names, or adds one that starts from
 * `prefillRow(trip, initialValues)`. `convertSavedRow(row)` returns a stored row's form values.
 * `editorProps` are the props of its EditorScreen.
 */
export function useRowEditor(collection, schema, prefillRow, convertSavedRow = (row) => row) {
  const { t } = useTranslation();
  const { rowId, initialValues } = useRoute().params ?? {};
  const saveRow = useTripStore((state) => state.saveRow);
  const deleteRow = useTripStore((state) => state.deleteRow);
  // The trip as it was on opening. Otherwise a saved stay would overlap itself while the screen closes.
  const [trip] = useState(useActiveTrip());
  const savedRow = trip[collection].find((row) => row.id === rowId);
  const form = useEditorForm(
    schema,
    savedRow ? convertSavedRow(savedRow) : prefillRow(trip, initialValues),
  );

  /** Moves a new row to the country of `date`, unless the user has picked a country. */
  function updateCountryForDate(date) {
    if (savedRow || !date || form.getFieldState('countryCode').isTouched) return;
    form.setValue('countryCode', prefillCountryCode(trip, date));
  }

  return {
    trip,
    savedRow,
    form,
    updateCountryForDate,
    editorProps: {
      title: savedRow ? t(`${collection}.edit`) : t(`${collection}.add`),
      form,
      onSave: (values) => saveRow(collection, rowId, values),
      deletion: savedRow && {
        label: t(`${collection}.delete`),
        title: t(`${collection}.deleteTitle`),
        onDelete: () => deleteRow(collection, rowId),
      },
    },
  };
}
