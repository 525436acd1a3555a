import { buildFlight, buildPlace, buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { listCardTexts } from '../../../test/listCardTexts';
import { buildCards } from './buildCards';

function buildDestinationCards(overrides) {
  return buildCards(buildTrip(overrides)).filter((card) => card.type === 'destination');
}

describe('stay', () => {
  it('leads with the request and local script, and has no booking number', () => {
    const stay = buildStay({
      name: 'Magnolia Hotel',
      localName: '白玉兰酒店',
      address: '88 Nanjing Road',
      localAddress: '南京东路88号',
      bookingRef: 'AB-123',
    });

    const [card] = buildDestinationCards({ destinationCode: 'CN', stays: [stay] });

    expect(listCardTexts(card)).toEqual([
      '请带我去这里。',
      'Please take me here.',
      '白玉兰酒店',
      '南京东路88号',
      'Magnolia Hotel',
      '88 Nanjing Road',
    ]);
  });
});

describe('place', () => {
  it('has no card while isDestinationCard is false', () => {
    expect(buildDestinationCards({ places: [buildPlace()] })).toEqual([]);
  });

  it('shows the driver neither the note nor the Japanese name', () => {
    const place = buildPlace({
      name: 'ルーブル',
      localName: 'Louvre',
      address: 'Rue de Rivoli',
      note: 'PIN 1234',
      isDestinationCard: true,
    });

    const [card] = buildDestinationCards({ places: [place] });

    expect(listCardTexts(card).slice(2)).toEqual(['Louvre', 'Rue de Rivoli']);
  });

  it('flags a name that exists only in Japanese', () => {
    const [card] = buildDestinationCards({
      places: [buildPlace({ name: 'ルーブル', isDestinationCard: true })],
    });

    expect(card.unreadableFields).toMatchObject([{ name: 'placeName' }]);
  });

  it('orders cards by date, with undated places last', () => {
    const places = [
      ['Undated', null],
      ['Later', '2027-05-06'],
      ['Earlier', '2027-05-04'],
    ].map(([name, date]) => buildPlace({ name, date, isDestinationCard: true }));

    expect(buildDestinationCards({ places }).map((card) => card.title.text)).toEqual([
      'Earlier',
      'Later',
      'Undated',
    ]);
  });
});

describe('airport', () => {
  const buildAirportCards = (fromIata) =>
    buildDestinationCards({ flights: [buildFlight({ direction: 'return', fromIata })] });

  it.each(['HND', 'ITM', null])('has no card for a departure from %s', (fromIata) => {
    expect(buildAirportCards(fromIata)).toEqual([]);
  });

  it("uses the language and script of the airport's country", () => {
    expect(buildAirportCards('BKK')).toMatchObject([
      { languageCode: 'th', title: { text: expect.stringContaining('สุวรรณภูมิ') } },
    ]);
  });

  it('shows the code of an airport that is not in the table', () => {
    expect(listCardTexts(buildAirportCards('QQQ')[0])).toContain('QQQ');
  });
});
