import { buildFlight, buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { prefillAirline, prefillFlight, prefillPlace, prefillStay, prefillTrip } from './prefills';

describe('prefillTrip', () => {
  it('takes the occupation of the most recently edited trip that has one', () => {
    const trips = [
      buildTrip({ occupation: 'nurse', updatedAt: '2027-02-01T00:00:00.000Z' }),
      buildTrip({ occupation: null, updatedAt: '2027-03-01T00:00:00.000Z' }),
      buildTrip({ occupation: 'student', updatedAt: '2027-01-01T00:00:00.000Z' }),
    ];

    expect(prefillTrip(trips).occupation).toBe('nurse');
  });
});

describe('prefillFlight', () => {
  const outboundLegs = [
    buildFlight({
      fromIata: 'ITM',
      toIata: 'HND',
      departLocal: '2027-05-03T14:00',
      arriveLocal: '2027-05-03T15:10',
    }),
    buildFlight({
      fromIata: 'HND',
      toIata: 'HNL',
      departLocal: '2027-05-03T21:00',
      arriveLocal: '2027-05-03T09:30',
    }),
  ];

  it.each([
    [[], 'outbound'],
    [['outbound'], 'return'],
    [['return'], 'outbound'],
    [['outbound', 'return'], 'other'],
  ])('after flights %j starts with the direction %s', (directions, expected) => {
    const trip = buildTrip({ flights: directions.map((direction) => buildFlight({ direction })) });

    expect(prefillFlight(trip).direction).toBe(expected);
  });

  it('starts a return flight on the end date with no time', () => {
    expect(prefillFlight(buildTrip(), { direction: 'return' }).departLocal).toBe('2027-05-09T');
  });

  it('reverses the last outbound leg for the first return flight', () => {
    const trip = buildTrip({ flights: outboundLegs });

    expect(prefillFlight(trip)).toMatchObject({ fromIata: 'HNL', toIata: 'HND' });
  });

  it('continues from the connecting airport for the second return flight', () => {
    const returnLeg = buildFlight({ direction: 'return', fromIata: 'HNL', toIata: 'HND' });
    const trip = buildTrip({ flights: [...outboundLegs, returnLeg] });

    expect(prefillFlight(trip, { direction: 'return' })).toMatchObject({
      fromIata: 'HND',
      toIata: 'ITM',
    });
  });
});

describe('prefillAirline', () => {
  it.each([
    ['NH215', 'All Nippon Airways'],
    ['ｎｈ　２１５', 'All Nippon Airways'],
    ['JAL45便', 'Japan Airlines'],
    ['7C1101', 'Jeju Air'],
    ['ZZ100', null],
    ['NH', null],
    ['215', null],
  ])('turns the flight number %s into %s', (flightNo, expected) => {
    expect(prefillAirline({ airline: null, flightNo, previousFlightNo: '' })).toBe(expected);
  });

  it('replaces the airline that the previous flight number filled', () => {
    const change = { airline: 'Japan Airlines', flightNo: 'AF275', previousFlightNo: 'JL45' };

    expect(prefillAirline(change)).toBe('Air France');
  });

  it('keeps an airline that the user typed', () => {
    const change = { airline: 'ANA Wings', flightNo: 'NH215', previousFlightNo: 'NH21' };

    expect(prefillAirline(change)).toBe('ANA Wings');
  });
});

describe('prefillStay', () => {
  const trip = buildTrip({ stays: [buildStay({ guestName: 'SATO YUKI', countryCode: 'BE' })] });

  it('starts on the first uncovered nights', () => {
    expect(prefillStay(trip)).toMatchObject({ checkIn: '2027-05-06', checkOut: '2027-05-09' });
  });

  it('starts with one night when the trip has no uncovered night', () => {
    const oneDayTrip = buildTrip({ endDate: '2027-05-03' });

    expect(prefillStay(oneDayTrip)).toMatchObject({
      checkIn: '2027-05-03',
      checkOut: '2027-05-04',
    });
  });

  it('takes the last guest name', () => {
    expect(prefillStay(trip).guestName).toBe('SATO YUKI');
  });

  it('takes the country of the stay before it', () => {
    expect(prefillStay(trip).countryCode).toBe('BE');
  });
});

describe('prefillPlace', () => {
  it.each([
    ['2027-05-04', null],
    ['2027-05-07', 'CH'],
    [undefined, null],
  ])('gives a place on %s the countryCode %s', (date, expected) => {
    const stay = buildStay({ checkIn: '2027-05-06', checkOut: '2027-05-09', countryCode: 'CH' });

    expect(prefillPlace(buildTrip({ stays: [stay] }), { date }).countryCode).toBe(expected);
  });
});
