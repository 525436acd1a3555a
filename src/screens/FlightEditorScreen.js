import { useTranslation } from 'react-i18next';

import { RouteFields } from '../components/flights/RouteFields';
import { ScheduleFields } from '../components/flights/ScheduleFields';
import { CardTextField } from '../components/forms/CardTextField';
import { ChipField } from '../components/forms/ChipField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { TextField } from '../components/forms/TextField';
import { FLIGHT_DIRECTIONS, flightSchema } from '../domain/schemas/flightSchema';
import { prefillAirline, prefillFlight } from '../domain/trips/prefills';
import { findFlightWarning } from '../domain/trips/textWarnings';
import { useRowEditor } from '../hooks/useRowEditor';

const FIELDS_PREFILLED_BY_DIRECTION = ['fromIata', 'toIata', 'departLocal'];

export function FlightEditorScreen() {
  const { t } = useTranslation();
  const { trip, savedRow, form, editorProps } = useRowEditor(
    'flights',
    flightSchema,
    prefillFlight,
  );

  /** Replaces each prefill of a new flight that the user has not changed. */
  function updatePrefills(direction, previousDirection) {
    if (savedRow) return;
    const prefills = prefillFlight(trip, { direction });
    const previousPrefills = prefillFlight(trip, { direction: previousDirection });
    for (const field of FIELDS_PREFILLED_BY_DIRECTION) {
      if (form.getValues(field) === previousPrefills[field]) form.setValue(field, prefills[field]);
    }
  }

  function updateAirline(flightNo, previousFlightNo) {
    const airline = form.getValues('airline');
    form.setValue('airline', prefillAirline({ airline, flightNo, previousFlightNo }));
  }

  return (
    <EditorScreen {...editorProps}>
      <ChipField
        name="direction"
        label={t('flights.direction')}
        options={FLIGHT_DIRECTIONS.map((value) => ({
          value,
          label: t(`flights.directions.${value}`),
        }))}
        onSelect={updatePrefills}
      />
      <TextField
        name="flightNo"
        label={t('flights.flightNo')}
        placeholder={t('flights.flightNoPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        onChangeText={updateAirline}
      />
      <CardTextField
        name="airline"
        label={t('flights.airline')}
        placeholder={t('flights.airlinePlaceholder')}
        autoCapitalize="words"
        findWarning={(values, field) => findFlightWarning(values, field, { trip })}
      />
      <RouteFields trip={trip} />
      <ScheduleFields trip={trip} flightId={savedRow?.id} />
    </EditorScreen>
  );
}
