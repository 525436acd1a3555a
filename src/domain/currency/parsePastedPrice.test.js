import { parsePastedPrice } from './parsePastedPrice';

describe('parsePastedPrice', () => {
  it.each([
    ['1200', ['KRW', 'JPY'], 'KRW'],
    ['1,200円', ['KRW', 'JPY'], 'JPY'],
    ['¥1,200', ['CNY', 'JPY'], 'CNY'],
    ['$1,200', ['JPY', 'HKD'], 'HKD'],
    ['1.200 €', ['USD', 'JPY'], 'EUR'],
  ])('reads %s with the pair %j as %s', (text, currencyCodes, currencyCode) => {
    expect(parsePastedPrice(text, currencyCodes)).toEqual({ currencyCode, amount: '1200' });
  });

  it.each([
    [' ', 'pasteEmpty'],
    ['hello', 'pasteNotAmount'],
    ['$12', 'pasteAmbiguousCurrency'],
    ['10000000000', 'pasteTooLarge'],
  ])('rejects %j with %s', (text, errorCode) => {
    expect(() => parsePastedPrice(text, ['EUR', 'JPY'])).toThrow(errorCode);
  });
});
