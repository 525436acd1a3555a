import { screen } from '@testing-library/react-native';

import { bangkokTrip, parisTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

async function openChecklist(trip, stayChanges) {
  await renderApp({ trips: [{ ...trip, stays: [{ ...trip.stays[0], ...stayChanges }] }] });
  await pressButton(/left to do/);
}

it('reaches 100% when the last open field is filled in from its link', async () => {
  await openChecklist(bangkokTrip, { bookingRef: null });

  await pressButton(/^Booking number/);
  await enterText('Booking number', '4821573');
  await pressButton('Save');

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

it('opens a new stay on the uncovered nights', async () => {
  await openChecklist(parisTrip);

  await pressButton(/^Stay from 6 May/);

  expect(screen.getByRole('button', { name: /^Check-in: .*6 May/ })).toBeOnTheScreen();
});

it('says why a filled field is still open', async () => {
  await openChecklist(bangkokTrip, { guestName: 'さとう ゆき' });

  expect(screen.getByText('Cannot be read there')).toBeOnTheScreen();
});

it('labels the stay that an open field belongs to', async () => {
  await openChecklist(bangkokTrip, { guestName: null });

  expect(screen.getByRole('button', { name: /^Guest name/ })).toHaveTextContent(/Stay: Baan Rim/);
});

it('lists the done fields of a stay in one row under its name', async () => {
  await openChecklist(bangkokTrip, { bookingRef: null });

  expect(screen.getByRole('button', { name: /^Baan Rim Nam/ })).toHaveTextContent(/guest name/);
});
