import { act, screen } from '@testing-library/react-native';

import { buildRouteFlight } from '../../dev/fixtures/buildRouteFlight';
import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { bangkokTrip, parisTrip, shanghaiTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const PARIS_ARRIVAL = { now: '2027-05-03T14:52Z', timeZone: 'Europe/Paris' };
const AFTER_TRIP = { now: '2027-05-12T03:00Z' };

describe.each([
  ['with no trip', {}],
  ['during a trip', { trips: [parisTrip], ...PARIS_ARRIVAL }],
  ['after a trip', { trips: [parisTrip], ...AFTER_TRIP }],
])('%s', (_, options) => {
  it.each(['Settings', 'Shelf', 'SOS'])('has one %s button', async (name) => {
    await renderApp(options);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('ticket', () => {
  it('counts down before the trip', async () => {
    await renderApp({ trips: [parisTrip] });

    expect(screen.getByText('In 32 days')).toBeOnTheScreen();
  });

  it('says that a trip has several countries', async () => {
    await renderApp({ trips: [shanghaiTrip] });

    expect(screen.getByText('China and more')).toBeOnTheScreen();
  });

  it('recounts the day on returning to the foreground in a new time zone', async () => {
    const { services } = await renderApp({ trips: [parisTrip], now: '2027-05-05T16:00Z' });
    expect(screen.getByText('Day 4 of 7')).toBeOnTheScreen();

    services.clock.setClock({ timeZone: 'Europe/Paris' });
    act(() => services.appState.setState('active'));

    expect(screen.getByText('Day 3 of 7')).toBeOnTheScreen();
  });
});

it.each([
  ['2027-05-03T14:52Z', 'Local 16:52 · Japan 23:52'],
  ['2027-05-03T18:00Z', 'Local 20:00 · Japan 4 May 03:00'],
])('abroad at %s shows "%s"', async (now, expected) => {
  await renderApp({ trips: [parisTrip], now, timeZone: 'Europe/Paris' });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('a trip with no rows', () => {
  beforeEach(() => renderApp({ trips: [buildTrip()] }));

  it.each([
    [/^Add outbound flight/, 'Outbound'],
    [/^Add return flight/, 'Return'],
  ])('opens a new flight from %s', async (buttonName, expectedDirection) => {
    await pressButton(buttonName);

    expect(screen.getByRole('radio', { name: expectedDirection })).toBeChecked();
  });

  it('stops asking for a stay once it is saved', async () => {
    await pressButton(/^Add stay/);

    await pressButton('Save');

    expect(screen.queryByRole('button', { name: /^Add stay/ })).toBeNull();
  });
});

describe('cards', () => {
  it('shows the card needed now in one tap', async () => {
    await renderApp({ trips: [parisTrip], ...PARIS_ARRIVAL });

    await pressButton(/^Immigration/);

    expect(screen.getByText('NH216')).toBeOnTheScreen();
  });

  it('names the airport in the interface language beside its local name', async () => {
    await renderApp({ trips: [bangkokTrip], now: '2027-05-08T12:00Z', timeZone: 'Asia/Bangkok' });

    expect(screen.getByRole('button', { name: /^Suvarnabhumi/ })).toBeOnTheScreen();
  });

  it('shows any card in two taps', async () => {
    await renderApp({ trips: [parisTrip] });

    await pressButton('Cards');
    await pressButton(/Gare de Lyon/);

    expect(screen.getByText('Place Louis-Armand, 75012 Paris')).toBeOnTheScreen();
  });

  it("shows a child's allergy card in one tap during the trip", async () => {
    await renderApp({ trips: [bangkokTrip], now: '2027-05-04T01:00Z', timeZone: 'Asia/Bangkok' });

    await pressButton(/^Allergy: .*Haru/);

    expect(screen.getByText(/can be life-threatening/)).toBeOnTheScreen();
  });

  it("shows the immigration card in the second country's language at its border", async () => {
    await renderApp({
      trips: [shanghaiTrip],
      now: '2027-05-06T05:00Z',
      timeZone: 'Asia/Hong_Kong',
    });

    await pressButton(/^Immigration/);

    expect(screen.getByRole('button', { name: /^Language: .*Cantonese/ })).toBeOnTheScreen();
  });

  it('still suggests immigration in Tokyo on the evening of a date-line flight', async () => {
    const flights = [buildRouteFlight('outbound', 'HND 3 21:00', 'HNL 3 09:30')];
    const trip = buildTrip({ destinationCode: 'US', flights, stays: [buildStay()] });

    await renderApp({ trips: [trip], now: '2027-05-03T10:00Z' });

    expect(screen.getByRole('button', { name: /^Immigration/ })).toBeOnTheScreen();
  });
});

describe('a finished trip', () => {
  it('is not offered for the shelf on its last day', async () => {
    await renderApp({ trips: [parisTrip], now: '2027-05-09T16:00Z', timeZone: 'Europe/Paris' });

    expect(screen.queryByRole('button', { name: 'Shelve this trip' })).toBeNull();
  });

  it('moves to the shelf when the offer is accepted', async () => {
    await renderApp({ trips: [parisTrip], ...AFTER_TRIP });

    await pressButton('Shelve this trip');
    await pressButton('Shelf');

    expect(screen.getByText(parisTrip.title)).toBeOnTheScreen();
  });
});
