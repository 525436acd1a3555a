import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  buildDietProfile,
  buildFlight,
  buildPlace,
  buildStay,
  buildTrip,
} from '../../dev/fixtures/factories';
import { findActiveTrip, listShelvedTrips } from '../../src/db/tripRepository';
import { openPicker, openTripEditor, pickNativeValue, pickOption } from '../editorActions';
import { renderApp } from '../renderApp';
import { enterText, pickDateTime, pressButton, selectRadio } from '../userActions';

async function fillTripToFrance(endDate = '2027-05-09') {
  await pickOption('Destination', 'France');
  await pickDateTime('First day abroad', '2027-05-03');
  await pickDateTime('Last day abroad', endDate);
}

describe('the first trip', () => {
  let connection;

  beforeEach(async () => {
    ({ connection } = await renderApp());
    await pressButton('Create trip');
  });

  it('acceptance check 2: its immigration card has 7 days, the return flight and missing lodging', async () => {
    await fillTripToFrance();
    await pickNativeValue('Purpose', 'sightseeing');
    await pressButton('Add flight');
    await selectRadio('Return');
    await enterText('Flight number', 'NH216');
    await pickDateTime('Departure time', '19:20');
    await pressButton('Save');
    await pressButton('Save');

    await pressButton('Cards');
    await pressButton(/^Immigration/);

    expect(screen.getByText('Tourisme')).toBeOnTheScreen();
    expect(screen.getByText('7 jours')).toBeOnTheScreen();
    expect(screen.getByText('NH216')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter lodging' })).toBeOnTheScreen();
  });

  it('offers 19 destinations', async () => {
    await openPicker('Destination');

    expect(screen.getAllByRole('radio')).toHaveLength(19);
  });

  it("picks a destination after VoiceOver's double tap", async () => {
    await fireEventAsync(
      screen.getByRole('button', { name: /^Destination: / }),
      'accessibilityTap',
    );

    await selectRadio('France');

    expect(screen.getByRole('button', { name: 'Destination: France' })).toBeOnTheScreen();
  });

  it.each(['Save', 'Add stay'])(
    'names the missing destination after a press on %s',
    async (buttonName) => {
      await pressButton(buttonName);

      expect(screen.getByText('Destination is required')).toBeOnTheScreen();
    },
  );

  it('shows no error while only the first day is picked', async () => {
    await pickDateTime('First day abroad', '2027-05-03');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['2027-05-02', 'The last day cannot be before the first day'],
    ['2028-05-03', 'A trip can last up to 366 days'],
  ])('rejects the last day %s', async (endDate, expectedMessage) => {
    await fillTripToFrance(endDate);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is stored once when a row editor saved it before Save', async () => {
    await fillTripToFrance();
    await pressButton('Add stay');
    await pressButton('Save');

    await pressButton('Save');

    expect(await listShelvedTrips(connection)).toEqual([]);
  });
});

describe('a new trip while another is active', () => {
  const earlierTrip = buildTrip({
    destinationCode: 'KR',
    occupation: 'nurse',
    dietProfiles: [buildDietProfile({ items: ['egg'] })],
  });
  let connection;

  beforeEach(async () => {
    ({ connection } = await renderApp({ trips: [earlierTrip] }));
    await pressButton('Shelf');
    await pressButton('New trip');
    await fillTripToFrance();
  });

  it('starts with the last occupation and diet profiles', async () => {
    await pressButton('Save');

    expect(await findActiveTrip(connection)).toMatchObject({
      destinationCode: 'FR',
      occupation: 'nurse',
      dietProfiles: [{ items: ['egg'] }],
    });
  });

  it('shelves nothing when the user cancels adding a row', async () => {
    await pressButton('Add stay');

    await pressButton('Cancel');

    expect(await findActiveTrip(connection)).toMatchObject({ id: earlierTrip.id });
  });

  it('adds the row to the new trip after the user confirms', async () => {
    await pressButton('Add stay');

    await pressButton('Save and continue');
    await pressButton('Save');

    expect(await findActiveTrip(connection)).toMatchObject({
      destinationCode: 'FR',
      stays: [{ checkIn: '2027-05-03' }],
    });
  });
});

describe('a saved trip', () => {
  it('keeps every row when only the title changes', async () => {
    const trip = buildTrip({
      flights: [buildFlight()],
      stays: [buildStay()],
      places: [buildPlace()],
    });
    const { readTrip } = await openTripEditor(trip);

    await enterText('Title', 'Spring');
    await pressButton('Save');

    expect(await readTrip()).toEqual({ ...trip, title: 'Spring', updatedAt: expect.any(String) });
  });

  it('keeps and marks a place that the new dates leave outside', async () => {
    await openTripEditor(buildTrip({ places: [buildPlace({ date: '2027-05-08' })] }));

    await pickDateTime('Last day abroad', '2027-05-06');
    await pressButton('Save');
    await pressButton('Edit trip');

    expect(screen.getByRole('button', { name: /^Louvre/ })).toHaveTextContent(
      /8 May.*Outside the trip/,
    );
  });

  it('gives a new stay the dates that were just picked', async () => {
    await openTripEditor(buildTrip());

    await pickDateTime('Last day abroad', '2027-05-12');
    await pressButton('Add stay');

    expect(screen.getByRole('button', { name: 'Check-out: Wed 12 May' })).toBeOnTheScreen();
  });

  it('stores the id of a listed occupation', async () => {
    const { readTrip } = await openTripEditor(buildTrip({ occupation: 'Potter' }));

    await pickOption('Occupation', 'Company employee');
    await pressButton('Save');

    expect((await readTrip()).occupation).toBe('companyEmployee');
  });

  it('stores the text of another occupation', async () => {
    const { readTrip } = await openTripEditor(buildTrip({ occupation: 'nurse' }));

    await pickOption('Occupation', 'Other (type it)');
    await enterText('Occupation (other)', 'Potter');
    await pressButton('Save');

    expect((await readTrip()).occupation).toBe('Potter');
  });

  it('drops purposeNote when the purpose changes', async () => {
    const { readTrip } = await openTripEditor(
      buildTrip({ purpose: 'other', purposeNote: 'Study' }),
    );

    await pickNativeValue('Purpose', 'business');
    await pressButton('Save');

    expect(await readTrip()).toMatchObject({ purpose: 'business', purposeNote: null });
  });

  it('drops the relation with the last companion', async () => {
    const { readTrip } = await openTripEditor(
      buildTrip({ companionCount: 1, companionRelation: 'family' }),
    );

    await pressButton('Remove a companion');
    await pressButton('Save');

    expect(await readTrip()).toMatchObject({ companionCount: 0, companionRelation: null });
  });

  it('goes to the shelf with its unsaved changes', async () => {
    const { connection } = await openTripEditor(buildTrip());

    await enterText('Title', 'Spring');
    await pressButton('Put this trip on the shelf');

    expect(await listShelvedTrips(connection)).toMatchObject([{ title: 'Spring' }]);
  });

  it('leaves an empty Home when it is deleted in an editor opened from its card', async () => {
    await renderApp({ trips: [buildTrip({ purpose: 'other' })] });
    await pressButton('Cards');
    await pressButton(/^Immigration/);
    await pressButton('Enter purpose');

    await pressButton('Delete this trip');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
  });
});
