import { screen } from '@testing-library/react-native';

import { buildFlight, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { findActiveTrip, listShelvedTrips } from '../../src/db/tripRepository';
import { renderApp } from '../renderApp';
import { pickDateTime, pressButton } from '../userActions';

const activeTrip = buildTrip({ title: 'Trip A', stays: [buildStay({ name: 'Hotel A' })] });
const shelvedTrip = buildTrip({
  title: 'Trip B',
  status: 'shelved',
  flights: [buildFlight()],
  stays: [buildStay({ name: 'Hotel B', bookingRef: '123' })],
});

async function openShelf(trips = [activeTrip, shelvedTrip]) {
  const { connection } = await renderApp({ trips });
  await pressButton('Shelf');
  return connection;
}

describe('acceptance check 5: restoring trip B', () => {
  beforeEach(async () => {
    await openShelf();
    await pressButton('Restore: Trip B');
  });

  it('puts trip A on the shelf', () => {
    expect(screen.getByRole('button', { name: /^Restore: / })).toHaveAccessibleName(
      'Restore: Trip A',
    );
  });

  it('shows only the lodgings of B on the Cards screen', async () => {
    await pressButton('Back');
    await pressButton('Cards');

    expect(screen.getAllByText('Hotel B')).not.toHaveLength(0);
    expect(screen.queryByText('Hotel A')).toBeNull();
  });
});

it('ignores the second tap of a double tap, which lands on the trip just shelved', async () => {
  const connection = await openShelf();
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

  await pressButton('Restore: Trip B');
  await pressButton('Restore: Trip A');
  clockSpy.mockRestore();

  expect((await findActiveTrip(connection)).title).toBe('Trip B');
});

describe('list', () => {
  it('has an empty state', async () => {
    await openShelf([activeTrip]);

    expect(screen.getByRole('heading', { name: 'The shelf is empty' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-05-03', 'Upcoming trips'],
    ['2027-03-03', 'Past trips'],
  ])('files a trip on %s under %s', async (date, expectedHeading) => {
    await openShelf([buildTrip({ status: 'shelved', startDate: date, endDate: date })]);

    expect(screen.getByRole('heading', { name: / trips$/ })).toHaveTextContent(expectedHeading);
  });

  it('mounts only the visible part of 500 trips', async () => {
    await openShelf(Array.from({ length: 500 }, () => buildTrip({ status: 'shelved' })));

    expect(screen.getAllByText('Restore').length).toBeLessThan(40);
  });
});

describe('Duplicate as new', () => {
  let connection;

  beforeEach(async () => {
    connection = await openShelf();
    await pressButton('Duplicate as new: Trip B');
  });

  it('says that the active trip is shelved', () => {
    expect(screen.getByText(/^Your current trip moves to the shelf/)).toBeOnTheScreen();
  });

  it('requires a start date', async () => {
    await pressButton('Duplicate');

    expect(screen.getByText('First day abroad is required')).toBeOnTheScreen();
  });

  it('tells the user when the write fails', async () => {
    await pickDateTime('First day abroad', '2027-10-01');
    connection.failStatementAt(2);

    await pressButton('Duplicate');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('activates a copy that starts on the picked date', async () => {
    await pickDateTime('First day abroad', '2027-10-01');

    await pressButton('Duplicate');

    expect(await findActiveTrip(connection)).toMatchObject({
      startDate: '2027-10-01',
      flights: [],
      stays: [{ name: 'Hotel B', checkIn: '2027-10-01', bookingRef: null }],
    });
  });
});

describe('Delete', () => {
  let connection;

  beforeEach(async () => {
    connection = await openShelf();
    await pressButton('Delete: Trip B');
  });

  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('after %s leaves %d shelved trips', async (buttonName, expectedCount) => {
    await pressButton(buttonName);

    expect(await listShelvedTrips(connection)).toHaveLength(expectedCount);
  });

  it('leaves the active trip unchanged', async () => {
    await pressButton('Delete');

    expect(await findActiveTrip(connection)).toEqual(activeTrip);
  });
});

it.each([[['Restore: Trip B']], [['Delete: Trip B', 'Delete']]])(
  'tells the user when the write after %j fails',
  async (buttonNames) => {
    const connection = await openShelf();
    connection.failStatementAt(2);

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  },
);
