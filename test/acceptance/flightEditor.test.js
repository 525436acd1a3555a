import { screen } from '@testing-library/react-native';

import { buildFlight, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { openPicker, openTripEditor, pickAirport } from '../editorActions';
import { enterText, pickDateTime, pressButton, selectRadio } from '../userActions';

/** Opens the editor of a new flight, and returns a function that saves and reads that flight. */
async function openNewFlight(tripValues) {
  const { readTrip } = await openTripEditor(buildTrip(tripValues));
  await pressButton('Add flight');

  return async function saveFlight() {
    await pressButton('Save');
    return (await readTrip()).flights.at(-1);
  };
}

async function pickSchedule(label, date, time) {
  await pickDateTime(`${label} date`, date);
  await pickDateTime(`${label} time`, time);
}

describe('codes', () => {
  it('stores full-width input as plain codes', async () => {
    const saveFlight = await openNewFlight();

    await enterText('Flight number', 'ｎｈ　２１５');
    await pickAirport('From', 'ｈｎｄ', 'HND');
    await pickDateTime('Departure time', '09:35');

    expect(await saveFlight()).toMatchObject({ flightNo: 'NH215', fromIata: 'HND' });
  });

  it('accepts unknown airline and airport codes', async () => {
    const saveFlight = await openNewFlight();

    await enterText('Flight number', 'ZZ1');
    await pickAirport('To', 'biq', 'BIQ');
    await pickDateTime('Departure time', '09:35');

    expect(await saveFlight()).toMatchObject({ flightNo: 'ZZ1', airline: null, toIata: 'BIQ' });
  });

  it('updates the airline with the flight number', async () => {
    await openNewFlight();

    await enterText('Flight number', 'NH215');
    await enterText('Flight number', 'AF275');

    expect(screen.getByLabelText('Airline')).toHaveDisplayValue('Air France');
  });

  it('keeps an airline that the user typed', async () => {
    await openNewFlight();

    await enterText('Airline', 'ANA Wings');
    await enterText('Flight number', 'NH215');

    expect(screen.getByLabelText('Airline')).toHaveDisplayValue('ANA Wings');
  });
});

describe('times', () => {
  it('saves an arrival that is earlier than the departure', async () => {
    const saveFlight = await openNewFlight();

    await pickSchedule('Departure', '2027-05-03', '21:00');
    await pickSchedule('Arrival', '2027-05-03', '09:30');

    expect(await saveFlight()).toMatchObject({
      departLocal: '2027-05-03T21:00',
      arriveLocal: '2027-05-03T09:30',
    });
  });

  it('saves an overnight flight whose arrival is entered first', async () => {
    const saveFlight = await openNewFlight();

    await pickSchedule('Arrival', '2027-05-09', '07:30');
    await pickSchedule('Departure', '2027-05-08', '23:15');

    expect(await saveFlight()).toMatchObject({
      departLocal: '2027-05-08T23:15',
      arriveLocal: '2027-05-09T07:30',
    });
  });

  it('does not warn when the flight lands on the previous day, the first of the trip', async () => {
    await openNewFlight({ startDate: '2027-05-02' });

    await pickSchedule('Departure', '2027-05-03', '00:30');
    await pickSchedule('Arrival', '2027-05-02', '18:30');

    expect(screen.queryByText(/Outside the trip|Check both dates/)).toBeNull();
  });

  it('warns about a flight outside the trip', async () => {
    await openNewFlight();

    await pickDateTime('Departure date', '2027-06-03');

    expect(screen.getByText('Outside the trip dates (3 – 9 May 2027)')).toBeOnTheScreen();
  });

  it('asks for the departure time', async () => {
    await openNewFlight();

    await pressButton('Save');

    expect(screen.getByText('Choose both a date and a time')).toBeOnTheScreen();
  });

  it('saves after a half-entered arrival is cleared', async () => {
    const saveFlight = await openNewFlight();
    await pickDateTime('Departure time', '09:35');
    await pickDateTime('Arrival time', '17:10');

    await pressButton('Clear Arrival');

    expect(await saveFlight()).toMatchObject({ arriveLocal: null });
  });
});

describe('prefills', () => {
  it('starts the second flight as the outbound reversed, on the end date', async () => {
    const saveFlight = await openNewFlight({
      flights: [buildFlight({ fromIata: 'HND', toIata: 'CDG' })],
    });

    await pickDateTime('Departure time', '19:20');

    expect(await saveFlight()).toMatchObject({
      direction: 'return',
      fromIata: 'CDG',
      toIata: 'HND',
      departLocal: '2027-05-09T19:20',
    });
  });

  it("lists the airports of a stay's country before any search", async () => {
    await openNewFlight({ stays: [buildStay({ countryCode: 'CH' })] });

    await openPicker('From');

    expect(screen.getByRole('button', { name: /^ZRH/ })).toBeOnTheScreen();
  });

  it('keeps a picked departure when the direction changes', async () => {
    const saveFlight = await openNewFlight();
    await pickSchedule('Departure', '2027-05-08', '23:15');

    await selectRadio('Return');

    expect((await saveFlight()).departLocal).toBe('2027-05-08T23:15');
  });
});
