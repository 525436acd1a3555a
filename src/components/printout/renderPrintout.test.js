import {
  buildDietProfile,
  buildFlight,
  buildPlace,
  buildStay,
  buildTrip,
} from '../../../dev/fixtures/factories';
import { bangkokTrip, parisTrip, shanghaiTrip } from '../../../dev/fixtures/sampleTrips';
import { buildCards } from '../../domain/cards/buildCards';
import { omitRepeatedTranslations } from '../../domain/cards/cardModel';
import { buildPaperCopy } from '../../domain/paperCopy/buildPaperCopy';
import { createI18n } from '../../i18n/createI18n';
import { html } from '../../utils/html';
import { renderPrintout } from './renderPrintout';

const i18n = createI18n('ja');
const renderTrip = (trip) => renderPrintout(buildPaperCopy(trip), '2027-04-01', i18n);

function buildTripWithText(text) {
  const fillFields = (...fields) => Object.fromEntries(fields.map((field) => [field, text]));
  const placeText = fillFields('name', 'localName', 'address', 'note');

  return buildTrip({
    ...fillFields('title', 'purposeNote', 'occupation', 'companionRelation'),
    purpose: 'other',
    companionCount: 1,
    flights: [buildFlight({ direction: 'return', fromIata: 'CDG', airline: text })],
    stays: [
      buildStay({
        ...fillFields('name', 'localName', 'address', 'localAddress'),
        ...fillFields('guestName', 'bookingRef', 'channelNote', 'phone'),
        channel: 'other',
      }),
    ],
    places: [
      buildPlace({ ...placeText, date: '2027-05-04', isDestinationCard: true }),
      buildPlace(placeText),
    ],
    dietProfiles: [buildDietProfile(fillFields('personName', 'freeText'))],
  });
}

describe('renderPrintout', () => {
  it.each([
    ['B&B <Roma> {{x}} $t(a)', 'B&amp;B &lt;Roma&gt; {{x}} $t(a)'],
    ['</title></style><script>', '&lt;/title&gt;&lt;/style&gt;&lt;script&gt;'],
    [`"Joe's" $& &amp;`, '&quot;Joe&#39;s&quot; $&amp; &amp;amp;'],
  ])('prints %s as text in every field', (text, escapedText) => {
    const plainSource = renderTrip(buildTripWithText('PLAIN_TEXT'));

    expect(renderTrip(buildTripWithText(text))).toBe(
      plainSource.replaceAll('PLAIN_TEXT', () => escapedText),
    );
  });

  it.each([parisTrip, bangkokTrip, shanghaiTrip])(
    'prints every card line of $id with its language',
    (trip) => {
      const lines = buildCards(trip)
        .flatMap((card) => card.blocks)
        .flatMap((block) => [block.label, block.lines].flatMap(omitRepeatedTranslations))
        .filter((line) => line.role !== 'missing');

      const source = renderTrip(trip);

      const isPrinted = ({ languageCode, text }) =>
        source.includes(`lang="${languageCode}">${html`${text}`.source}<`);
      expect(lines.filter((line) => !isPrinted(line))).toEqual([]);
    },
  );

  it('prints a word once when its English is the same', () => {
    expect(renderTrip(buildTrip({ purpose: 'transit' })).match(/>Transit</g)).toHaveLength(1);
  });

  it('references no external resource', () => {
    expect(renderTrip(parisTrip)).not.toMatch(/https?:|url\(|src=|href=|@import/);
  });

  it('prints a missing field as a blank', () => {
    expect(renderTrip(parisTrip)).toContain(
      `<p class="blank">${i18n.t('cards.fields.bookingRef')}</p>`,
    );
  });

  it('adds a blank under text that the other person cannot read', () => {
    const trip = buildTrip({ stays: [buildStay({ guestName: 'やまだ' })] });

    expect(renderTrip(trip)).toContain('やまだ</p><p class="blank">');
  });

  it('keeps the line breaks of a note on an undated place', () => {
    const trip = buildTrip({ places: [buildPlace({ note: 'Gate 2\nTicket 15' })] });

    expect(renderTrip(trip)).toContain('Gate 2<br />Ticket 15');
  });

  it('prints the address of a place that has no card', () => {
    const trip = buildTrip({
      places: [buildPlace({ localName: 'Musée du Louvre', address: 'Rue de Rivoli' })],
    });

    expect(renderTrip(trip)).toContain('Rue de Rivoli');
  });

  it('prints the ambulance number of each country', () => {
    expect(renderTrip(shanghaiTrip)).toMatch(/<h3>中国<\/h3>.*120<\/p>.*<h3>香港<\/h3>.*999<\/p>/s);
  });

  it("prints the note on a country's numbers", () => {
    expect(renderTrip(buildTrip({ destinationCode: 'BE' }))).toContain('警察には112でも');
  });

  it('names the country of help cards that share a language', () => {
    const trip = buildTrip({ stays: [buildStay({ countryCode: 'BE' })] });

    expect(renderTrip(trip)).toMatch(/フランス・フランス語.*ベルギー・フランス語/s);
  });

  it('names the person of an allergic reaction card', () => {
    expect(renderTrip(bangkokTrip)).toContain('子ども（Haru）・タイ・タイ語');
  });

  it('tags a number that has a single source', () => {
    expect(renderTrip(parisTrip)).toContain('未確認</span> +33 3 88 52 85 00');
  });

  it('prints the date on which the numbers were compiled', () => {
    expect(renderTrip(parisTrip)).toMatch(/\d+年\d+月\d+日にまとめた情報です/);
  });

  it('omits the wallet section when nobody has a restriction', () => {
    expect(renderTrip(shanghaiTrip)).not.toContain(i18n.t('printout.titles.walletCards'));
  });
});
