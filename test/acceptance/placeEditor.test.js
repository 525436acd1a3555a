import { screen } from '@testing-library/react-native';

import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { openTripEditor, pickOption } from '../editorActions';
import { enterText, pickDateTime, pressButton, pressByRole } from '../userActions';

async function openNewPlace(tripValues) {
  const app = await openTripEditor(buildTrip(tripValues));
  await pressButton('Add place');
  return app;
}

it('requires a name', async () => {
  await openNewPlace();

  await pressButton('Save');

  expect(screen.getByText('Place name is required')).toBeOnTheScreen();
});

it('accepts a local-script name as the only name', async () => {
  await openNewPlace();
  await pressButton('Save');

  await enterText('Local-script name', 'Musée d’Orsay');

  expect(screen.queryByText('Place name is required')).toBeNull();
});

it('warns about a Japanese name only once a card is made', async () => {
  await openNewPlace();
  await enterText('Place name', 'オルセー美術館');
  expect(screen.queryByText(/^This cannot be read there/)).toBeNull();

  await pressByRole('switch', 'Make destination card');

  expect(screen.getByText(/^This cannot be read there/)).toBeOnTheScreen();
});

it('does not warn about 23:30 on a one-day trip', async () => {
  await openNewPlace({ endDate: '2027-05-03' });

  await pickDateTime('Date', '2027-05-03');
  await pickDateTime('Time', '23:30');

  expect(screen.queryByText(/^Outside the trip/)).toBeNull();
});

it('warns about a date outside the trip', async () => {
  await openNewPlace();

  await pickDateTime('Date', '2027-05-10');

  expect(screen.getByText(/^Outside the trip/)).toBeOnTheScreen();
});

it('stores a cleared time as null', async () => {
  const { readTrip } = await openNewPlace();
  await enterText('Place name', 'Louvre');
  await pickDateTime('Time', '10:00');

  await pressButton('Clear Time');
  await pressButton('Save');

  expect((await readTrip()).places).toMatchObject([{ time: null }]);
});

describe('on a trip through two countries', () => {
  const stays = [buildStay({ checkIn: '2027-05-06', checkOut: '2027-05-09', countryCode: 'CH' })];

  it('takes the country of the picked date', async () => {
    await openNewPlace({ stays });

    await pickDateTime('Date', '2027-05-07');

    expect(screen.getByRole('button', { name: 'Country: Switzerland' })).toBeOnTheScreen();
  });

  it('keeps a country that the user picked', async () => {
    await openNewPlace({ stays });
    await pickOption('Country', 'Italy');

    await pickDateTime('Date', '2027-05-07');

    expect(screen.getByRole('button', { name: 'Country: Italy' })).toBeOnTheScreen();
  });
});
