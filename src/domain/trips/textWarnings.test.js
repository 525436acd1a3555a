import { buildFlight, buildPlace, buildStay, buildTrip } from '../../../dev/fixtures/factories';
import {
  findFlightWarning,
  findPlaceWarning,
  findStayWarning,
  findTripWarning,
} from './textWarnings';

const trip = buildTrip();

describe('findTripWarning', () => {
  it.each([
    [{ occupation: '宮大工' }, 'unreadable'],
    [{ occupation: '宮大工', destinationCode: 'TW' }, null],
    [{ occupation: 'カメラマン', destinationCode: 'TW' }, 'unreadable'],
    [{ occupation: '会社員　' }, null],
    [{ occupation: null, destinationCode: null }, null],
  ])('for %j returns %s', (values, expected) => {
    expect(findTripWarning(buildTrip(values), 'occupation')).toBe(expected);
  });
});

describe('findFlightWarning', () => {
  it.each([
    ['return', 'unreadable'],
    ['outbound', null],
  ])('for a Japanese airline name on the %s flight returns %s', (direction, expected) => {
    const flight = buildFlight({ direction, airline: '全日空' });

    expect(findFlightWarning(flight, 'airline', { trip })).toBe(expected);
  });
});

describe('findStayWarning', () => {
  it.each([
    ['name', { name: 'ホテル・リラ' }, 'unreadable'],
    ['name', { name: 'ホテル・リラ', localName: 'Hôtel des Lilas' }, null],
    ['name', { name: 'ホテル・リラ', localName: '　' }, 'unreadable'],
    ['name', { name: '和平飯店', countryCode: 'CN' }, null],
    ['guestName', { guestName: '山田', countryCode: 'CN' }, 'unreadableGuestName'],
    ['channelNote', { channel: 'travelAgency', channelNote: '日本旅行' }, 'unreadable'],
    ['bookingRef', { bookingRef: 'ＡＢー１２３' }, null],
    ['name', { name: 'ホテル', checkOut: '2027-05-01' }, 'unreadable'],
  ])('for the %s of %j returns %s', (field, values, expected) => {
    expect(findStayWarning(buildStay(values), field, { trip })).toBe(expected);
  });

  describe('after a saved address changes', () => {
    const savedRow = buildStay({
      address: '88 Nanjing Road',
      localAddress: '南京东路88号',
      countryCode: 'CN',
    });
    const values = { ...savedRow, address: '201 Renmin Avenue' };

    it('warns while localAddress is unchanged', () => {
      expect(findStayWarning(values, 'localAddress', { trip, savedRow })).toBe(
        'staleLocalSpelling',
      );
    });

    it('does not warn once localAddress has changed too', () => {
      const updatedValues = { ...values, localAddress: '人民大道201号' };

      expect(findStayWarning(updatedValues, 'localAddress', { trip, savedRow })).toBeNull();
    });
  });
});

describe('findPlaceWarning', () => {
  it.each([
    [{ isDestinationCard: true }, 'unreadablePlaceName'],
    [{ isDestinationCard: true, localName: 'Musée d’Orsay' }, null],
    [{ isDestinationCard: false }, null],
  ])('for a Japanese name with %j returns %s', (values, expected) => {
    const place = buildPlace({ name: 'オルセー美術館', ...values });

    expect(findPlaceWarning(place, 'name', { trip })).toBe(expected);
  });
});
