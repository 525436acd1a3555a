import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const EDITOR_ROUTES = {
  trip: 'TripEditor',
  flights: 'FlightEditor',
  stays: 'StayEditor',
  places: 'PlaceEditor',
  dietProfiles: 'AllergyEditor',
};

/**
 * Returns `openEditor({ collection, rowId, field, initialValues })` for the active trip. Without
 * `rowId` the editor adds a row that starts from `initialValues`. `field` receives the focus.
 */
export function useOpenEditor() {
  const navigation = useNavigation();

  return useCallback(
    ({ collection, rowId, field, initialValues }) =>
      navigation.navigate(EDITOR_ROUTES[collection], { rowId, initialValues, focusField: field }),
    [navigation],
  );
}
