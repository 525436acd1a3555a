import { screen } from '@testing-library/react-native';

import { buildPlace, buildTrip } from '../../dev/fixtures/factories';
import { parisTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

const oneNightTrip = buildTrip({ endDate: '2027-05-04' });

async function openBooklet(trip, options) {
  const app = await renderApp({ trips: trip ? [trip] : [], ...options });
  await openTab('Booklet');
  return app;
}

describe('acceptance check 4: a night with no stay', () => {
  it('opens Stay Editor with the dates of the gap from "Add"', async () => {
    await openBooklet(parisTrip);

    await pressButton('Add a stay on Fri 7 May');

    expect(screen.getByRole('button', { name: /^Check-in: .*7 May/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Check-out: .*9 May/ })).toBeOnTheScreen();
  });

  it('is gone once that stay is saved', async () => {
    await openBooklet(oneNightTrip);
    await pressButton('Add a stay on Mon 3 May');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Show card: Check-in' });
    expect(screen.queryByText('No stay for this night')).toBeNull();
  });
});

describe('a night that needs no stay', () => {
  it('stays visible once marked', async () => {
    await openBooklet(oneNightTrip);

    await pressButton('No stay needed on Mon 3 May');

    expect(await screen.findByText('This night needs no stay')).toBeOnTheScreen();
  });

  it('is a gap again after Undo', async () => {
    await openBooklet({ ...oneNightTrip, stayExemptDates: ['2027-05-03'] });

    await pressButton(/^Undo/);

    expect(await screen.findByText('No stay for this night')).toBeOnTheScreen();
  });

  it('reports a mark that could not be saved', async () => {
    const { connection } = await openBooklet(oneNightTrip);
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

    await pressButton('No stay needed on Mon 3 May');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });
});

describe('entries', () => {
  it('opens Place Editor on the date of an empty day', async () => {
    await openBooklet(parisTrip);

    await pressButton('Add a place on Wed 5 May');

    expect(screen.getByRole('button', { name: /^Date.*: .*5 May/ })).toBeOnTheScreen();
  });

  it("opens an entry's editor", async () => {
    await openBooklet(parisTrip);

    await pressButton(/^Check-out/);

    expect(screen.getByRole('heading', { name: 'Edit stay' })).toBeOnTheScreen();
  });

  it("shows an entry's card in one tap", async () => {
    await openBooklet(parisTrip);

    await pressButton('Show card: リヨン駅');

    expect(screen.getByText('Place Louis-Armand, 75012 Paris')).toBeOnTheScreen();
  });

  it("shows a place's note", async () => {
    await openBooklet(parisTrip);

    expect(screen.getByText('おみやげの紅茶を買う')).toBeOnTheScreen();
  });

  it('groups undated places', async () => {
    await openBooklet(buildTrip({ endDate: '2027-05-04', places: [buildPlace()] }));

    expect(screen.getByRole('heading', { name: 'Places with no date' })).toBeOnTheScreen();
  });

  it('flags a day outside the trip dates', async () => {
    await openBooklet(
      buildTrip({ endDate: '2027-05-04', places: [buildPlace({ date: '2027-05-08' })] }),
    );

    expect(screen.getByText('Outside the trip dates')).toBeOnTheScreen();
  });
});

it('selects today during the trip', async () => {
  await openBooklet(parisTrip, { now: '2027-05-06T20:00Z', timeZone: 'Europe/Paris' });

  expect(screen.getByRole('radio', { name: /6 May/ })).toBeChecked();
});

it('offers to create a trip when none is active', async () => {
  await openBooklet(null);

  await pressButton('Create trip');

  expect(screen.getByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
});
