import { Big } from 'big.js';
import * as fc from 'fast-check';

import { FOREIGN_CURRENCY_CODES, getCurrency } from '../../data/currencies';
import { groupDigits } from './groupDigits';
import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['12,50', 'EUR', '12.5'],
    ['1,250', 'EUR', '1250'],
    ['1.250', 'EUR', '1250'],
    ['1.250,75', 'EUR', '1250.75'],
    ['0,125', 'EUR', '0.125'],
    ['1\u202F250,75', 'EUR', '1250.75'],
    ['3.499', 'USD', '3.499'],
    ['.99', 'USD', '0.99'],
    ['1’250.50', 'CHF', '1250.5'],
    ['35,000', 'KRW', '35000'],
    ['35.000', 'VND', '35000'],
    ['1.250.000', 'VND', '1250000'],
    ['１，２００．５', 'USD', '1200.5'],
    ['１、２００。５', 'USD', '1200.5'],
    ['\u200E 0\n', 'USD', '0'],
  ])('reads the separators of %j in %s as %s', (text, currencyCode, expected) => {
    expect(parseAmount(text, currencyCode)).toBe(expected);
  });

  it.each([
    ['$12.50', 'USD', '12.5'],
    ['USD $12', 'USD', '12'],
    ['$12.50.', 'USD', '12.5'],
    ['12,50\u00A0€', 'EUR', '12.5'],
    ['12€50', 'EUR', '12.5'],
    ['€ 12,-', 'EUR', '12'],
    ['12,-- €', 'EUR', '12'],
    ['12.-', 'CHF', '12'],
    ['Fr. 12.–', 'CHF', '12'],
    ['Fr.50', 'CHF', '50'],
    ['￦35,000', 'KRW', '35000'],
    ['35,000원', 'KRW', '35000'],
    ['50.000đ', 'VND', '50000'],
    ['50.000 VNĐ', 'VND', '50000'],
    ['120 บาท', 'THB', '120'],
    ['NT$1,200', 'TWD', '1200'],
    ['￥88元', 'CNY', '88'],
    ['¥1,200-', 'JPY', '1200'],
    ['１，２００円。', 'JPY', '1200'],
  ])('ignores the marks around %j in %s', (text, currencyCode, expected) => {
    expect(parseAmount(text, currencyCode)).toBe(expected);
  });

  it.each([
    ['250k', 'VND', '250000'],
    ['1.250K', 'VND', '1250000'],
    ['1,5 triệu', 'VND', '1500000'],
    ['50 nghìn đồng', 'VND', '50000'],
    ['3万', 'KRW', '30000'],
    ['1.5万', 'KRW', '15000'],
    ['1万5000', 'KRW', '15000'],
    ['1万5,000円', 'JPY', '15000'],
    ['3만 5천원', 'KRW', '35000'],
    ['1億2千万', 'KRW', '120000000'],
  ])('multiplies by the unit in %j', (text, currencyCode, expected) => {
    expect(parseAmount(text, currencyCode)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '.',
    '$',
    'k',
    '万',
    'abc',
    '-5',
    '−5',
    '$-5',
    '1e5',
    '0x10',
    '15%',
    '12 34',
    '10-20',
    '$10 $20',
    '12\n345',
    '12\t345',
    '1,23,456',
    '1,2345',
    '1.2.3',
    '1,250,50',
    '2027-05-03',
    '03.05.2027',
    '12:30',
    '1万5',
    '1万20000',
    '1万2万',
    '1k5',
  ])('returns null for %j', (text) => {
    expect(parseAmount(text, 'USD')).toBeNull();
  });

  it.each([...FOREIGN_CURRENCY_CODES, 'JPY'])(
    'ignores each marker of %s on either side',
    (code) => {
      const texts = getCurrency(code).markers.flatMap((marker) => [`${marker}120`, `120${marker}`]);

      expect(texts.filter((text) => parseAmount(text, code) !== '120')).toEqual([]);
    },
  );

  it.each(['€12', '12円', 'HK$12', '12 THB'])('returns null for %s in USD', (text) => {
    expect(parseAmount(text, 'USD')).toBeNull();
  });
});

describe('parseAmount properties', () => {
  const RUN_OPTIONS = { seed: 20270503, numRuns: 1000 };
  const currencyCodes = fc.constantFrom(...FOREIGN_CURRENCY_CODES, 'JPY');
  const amounts = fc.nat().map((cents) => Big(cents).div(100).toFixed());
  const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), RUN_OPTIONS);

  it('reads back every amount that the app displays', () => {
    assertProperty(amounts, currencyCodes, (amount, currencyCode) => {
      const text = `${getCurrency(currencyCode).symbol}${groupDigits(amount)}`;

      expect(parseAmount(text, currencyCode)).toBe(amount);
    });
  });

  it.each([
    ['fr-FR', 'EUR'],
    ['de-DE', 'EUR'],
    ['de-AT', 'EUR'],
    ['nl-NL', 'EUR'],
    ['it-IT', 'EUR'],
    ['es-ES', 'EUR'],
    ['de-CH', 'CHF'],
    ['fr-CH', 'CHF'],
    ['en-GB', 'GBP'],
    ['en-US', 'USD'],
    ['fr-CA', 'CAD'],
    ['en-AU', 'AUD'],
    ['zh-TW', 'TWD'],
    ['ko-KR', 'KRW'],
    ['zh-CN', 'CNY'],
    ['zh-HK', 'HKD'],
    ['en-SG', 'SGD'],
    ['th-TH', 'THB'],
    ['vi-VN', 'VND'],
    ['ja-JP', 'JPY'],
  ])('reads every price formatted for %s in %s', (locale, currency) => {
    const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const prices = getCurrency(currency).hasMinorUnit ? amounts : fc.nat().map(String);

    assertProperty(prices, (price) => {
      expect(parseAmount(format(price), currency)).toBe(price);
    });
  });

  it('reads full-width text like half-width text', () => {
    assertProperty(amounts, currencyCodes, (amount, currencyCode) => {
      const text = groupDigits(amount).replace(/./g, (character) =>
        String.fromCharCode(character.charCodeAt(0) + 0xfee0),
      );

      expect(parseAmount(text, currencyCode)).toBe(amount);
    });
  });

  it('returns a decimal string or null for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."00159.,' -$€k万千円đe") });

    assertProperty(texts, currencyCodes, (text, currencyCode) => {
      expect(String(parseAmount(text, currencyCode))).toMatch(/^(null|\d+(\.\d+)?)$/);
    });
  });
});
