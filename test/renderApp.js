import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { createTestServices } from './createTestServices';
import { waitForTransition } from './userActions';

/** Renders the whole App and waits for its first screen. Takes the options of `createTestServices`. */
export async function renderApp(options) {
  const { connection, services } = await createTestServices(options);
  render(<App services={{ DateTimePicker: FakeDateTimePicker, ...services }} />);
  await screen.findAllByRole('heading');
  await waitForTransition();
  return { connection, services };
}
