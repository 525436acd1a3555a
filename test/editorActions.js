import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findActiveTrip } from '../src/db/tripRepository';
import { renderApp } from './renderApp';
import { enterText, pressButton, selectRadio } from './userActions';

export const openPicker = (label) => pressButton(new RegExp(`^${label}: `));

/** Renders the App with `trip` and opens Trip Editor. `readTrip()` reads the stored active trip. */
export async function openTripEditor(trip, options) {
  const app = await renderApp({ trips: [trip], ...options });
  await pressButton('Edit trip');
  return { ...app, readTrip: () => findActiveTrip(app.connection) };
}

/** Picks `optionName` in the country picker or the pick-list named `label`. */
export async function pickOption(label, optionName) {
  await openPicker(label);
  await selectRadio(optionName);
}

/** Picks `value` in the platform's own picker, which on iOS is a wheel in a sheet. */
export async function pickNativeValue(label, value) {
  if (Platform.OS === 'ios') await openPicker(label);
  await fireEventAsync(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export async function pickAirport(label, query, code) {
  await openPicker(label);
  await enterText('Search airports', query);
  await pressButton(new RegExp(`^${code}`));
}
