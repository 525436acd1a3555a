import { buildRouteFlight } from '../../../dev/fixtures/buildRouteFlight';
import {
  buildDietProfile,
  buildPlace,
  buildStay,
  buildTrip,
} from '../../../dev/fixtures/factories';
import { shanghaiTrip } from '../../../dev/fixtures/sampleTrips';
import { suggestCards } from './suggestCards';

const listKinds = (trip, now) => suggestCards(trip, now).map((ref) => ref.kind);
const buildFlightTrip = (...flights) => buildTrip({ flights, stays: [buildStay()] });
const buildCardPlace = (date, time) => buildPlace({ date, time, isDestinationCard: true });

describe('a Shanghai and Hong Kong trip', () => {
  it.each([
    ['weeks before', '2027-04-01T12:00', ['immigration']],
    ['just after landing', '2027-05-03T12:00', ['immigration', 'stayDestination', 'checkIn']],
    ['hours after landing', '2027-05-03T15:00', ['stayDestination', 'checkIn']],
    ['on a free day', '2027-05-04T12:00', ['stayDestination']],
    ['before a timed place', '2027-05-05T09:00', ['placeDestination', 'stayDestination']],
    ['when late for it', '2027-05-05T14:20', ['placeDestination', 'stayDestination']],
    ['after it', '2027-05-05T16:00', ['stayDestination']],
    ['before the flight to Hong Kong', '2027-05-06T07:00', ['airportDestination']],
    ['after landing there', '2027-05-06T13:00', ['immigration', 'stayDestination', 'checkIn']],
    ['on the last morning', '2027-05-09T07:00', ['airportDestination']],
    ['after the return flight departs', '2027-05-09T16:00', []],
  ])('%s (%s) suggests %j', (_, now, expected) => {
    expect(listKinds(shanghaiTrip, now)).toEqual(expected);
  });

  it("gives the immigration card the border's country", () => {
    expect(suggestCards(shanghaiTrip, '2027-05-06T13:00')[0].countryCode).toBe('HK');
  });

  it('names the new stay on a moving day', () => {
    expect(suggestCards(shanghaiTrip, '2027-05-06T17:00')[0].rowId).toBe(shanghaiTrip.stays[1].id);
  });
});

describe('arrival', () => {
  it('moves on to the stay after a date-line landing, before the departure time comes round', () => {
    const trip = buildFlightTrip(buildRouteFlight('outbound', 'HND 3 21:00', 'HNL 3 09:30'));

    expect(listKinds(trip, '2027-05-03T16:00')).toEqual(['stayDestination', 'checkIn']);
  });

  it("suggests the previous date's check-in after a landing past midnight", () => {
    const trip = buildFlightTrip(buildRouteFlight('outbound', 'NRT 3 20:00', 'BKK 4 00:30'));

    expect(listKinds(trip, '2027-05-04T03:45')).toEqual(['stayDestination', 'checkIn']);
  });

  it('keeps immigration through a long flight with no arrival time', () => {
    const trip = buildFlightTrip(buildRouteFlight('outbound', 'HND 3 09:35', 'CDG'));

    expect(listKinds(trip, '2027-05-03T18:00')[0]).toBe('immigration');
  });

  it.each([
    ['2027-05-03T23:00', ['immigration']],
    ['2027-05-04T09:00', []],
  ])('with no flights, at %s suggests %j', (now, expected) => {
    expect(listKinds(buildTrip(), now)).toEqual(expected);
  });

  it.each([
    ['ZRH', false],
    ['LHR', true],
  ])('after a flight from Paris to %s suggests immigration: %s', (airportCode, expected) => {
    const trip = buildFlightTrip(
      buildRouteFlight('other', 'CDG 6 10:00', `${airportCode} 6 11:00`),
    );

    expect(listKinds(trip, '2027-05-06T11:30').includes('immigration')).toBe(expected);
  });

  it('puts a place that is due before the check-in', () => {
    const trip = { ...shanghaiTrip, places: [buildCardPlace('2027-05-03', '19:00')] };

    expect(listKinds(trip, '2027-05-03T18:00')[0]).toBe('placeDestination');
  });
});

describe('departure', () => {
  it('suggests no ride to the airport during a connection', () => {
    const trip = buildFlightTrip(
      buildRouteFlight('outbound', 'HND 3 08:00', 'ICN 3 10:30'),
      buildRouteFlight('outbound', 'ICN 3 13:00', 'CDG 3 19:00'),
    );

    expect(listKinds(trip, '2027-05-03T11:00')).not.toContain('airportDestination');
  });

  it('suggests the ride when a connection changes airports', () => {
    const trip = buildFlightTrip(
      buildRouteFlight('outbound', 'HND 3 08:00', 'GMP 3 10:20'),
      buildRouteFlight('outbound', 'ICN 3 15:00', 'CDG 3 21:00'),
    );

    expect(listKinds(trip, '2027-05-03T11:00')).toContain('airportDestination');
  });

  it('suggests the airport on the evening before a flight past midnight', () => {
    const trip = buildFlightTrip(buildRouteFlight('return', 'BKK 10 00:30', 'NRT 10 08:30'));

    expect(listKinds(trip, '2027-05-09T19:00')).toEqual(['airportDestination']);
  });

  it('suggests the airport on a one-day trip', () => {
    const trip = buildFlightTrip(
      buildRouteFlight('outbound', 'HND 3 08:00', 'GMP 3 10:20'),
      buildRouteFlight('return', 'GMP 3 20:00', 'HND 3 22:10'),
    );

    expect(listKinds(trip, '2027-05-03T16:00')).toEqual(['airportDestination']);
  });

  it("leaves out the next city's stay and places until the flight there departs", () => {
    const trip = buildTrip({
      flights: [buildRouteFlight('other', 'CDG 6 18:00', 'NCE 6 19:30')],
      stays: [buildStay({ checkIn: '2027-05-06', checkOut: '2027-05-09' })],
      places: [buildCardPlace('2027-05-06', '21:00')],
    });

    expect(listKinds(trip, '2027-05-06T09:00')).toEqual(['airportDestination']);
  });

  it("leaves out last night's stay once an early flight has departed", () => {
    const trip = buildFlightTrip(buildRouteFlight('other', 'CDG 6 04:00', 'NCE 6 05:30'));

    expect(listKinds(trip, '2027-05-06T05:45')).toEqual([]);
  });
});

describe('allergy cards', () => {
  const profile = buildDietProfile({ items: ['peanut'] });
  const trip = { ...shanghaiTrip, dietProfiles: [profile] };

  it("are at hand during the trip, for today's country", () => {
    expect(suggestCards(trip, '2027-05-07T12:00')).toContainEqual({
      kind: 'allergy',
      rowId: profile.id,
      countryCode: 'HK',
    });
  });

  it('are left out before the trip', () => {
    expect(listKinds(trip, '2027-04-01T12:00')).not.toContain('allergy');
  });
});
