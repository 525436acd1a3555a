import { convertAmountFromJpy, convertAmountToJpy } from './convertAmount';
import { parseAmount } from './parseAmount';

describe('convertAmountToJpy', () => {
  it.each([
    ['12,50', 'EUR', '160', '2000'],
    ['1,250', 'EUR', '160', '200000'],
    ['１，２００．５', 'USD', '150', '180075'],
    ['500000', 'VND', '0.0058', '2900'],
  ])('converts %s %s at %s to %s yen', (text, currencyCode, jpyPerUnit, expected) => {
    expect(convertAmountToJpy(parseAmount(text, currencyCode), jpyPerUnit)).toBe(expected);
  });

  it.each([
    ['9.99', '150', '1499'],
    ['1.005', '100', '101'],
    ['0.0049', '100', '0'],
  ])('rounds %s at %s half up to %s', (amount, jpyPerUnit, expected) => {
    expect(convertAmountToJpy(amount, jpyPerUnit)).toBe(expected);
  });

  it('accepts a keypad entry that ends in a point', () => {
    expect(convertAmountToJpy('12.', '150')).toBe('1800');
  });
});

describe('convertAmountFromJpy', () => {
  it.each([
    ['1500', '150', '10.00'],
    ['1', '200', '0.01'],
    ['1000', '0.0058', '172413.79'],
  ])('converts %s yen at %s to %s', (amount, jpyPerUnit, expected) => {
    expect(convertAmountFromJpy(amount, jpyPerUnit)).toBe(expected);
  });
});
