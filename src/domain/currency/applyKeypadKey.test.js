import { applyKeypadKey } from './applyKeypadKey';

describe('applyKeypadKey', () => {
  it.each([
    ['0', '5', '5'],
    ['0', '000', '0'],
    ['35', '000', '35000'],
    ['0', '.', '0.'],
    ['0.', '0', '0.0'],
    ['12.', 'backspace', '12'],
    ['5', 'backspace', '0'],
  ])('turns %s with the key %s into %s', (entry, key, expected) => {
    expect(applyKeypadKey(entry, key)).toBe(expected);
  });

  it.each([
    ['1.5', '.'],
    ['1.25', '9'],
    ['1234567890', '1'],
    ['12345678', '000'],
  ])('keeps %s when the key %s does not fit', (entry, key) => {
    expect(applyKeypadKey(entry, key)).toBe(entry);
  });
});
