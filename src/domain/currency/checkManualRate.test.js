import { isUnusualRate, suggestRates } from './checkManualRate';

describe('isUnusualRate', () => {
  it.each([
    ['74.99', true],
    ['75', false],
    ['300', false],
    ['300.01', true],
  ])('for %s against 150 is %s', (jpyPerUnit, expected) => {
    expect(isUnusualRate(jpyPerUnit, '150')).toBe(expected);
  });
});

describe('suggestRates', () => {
  it('offers the inverse of 9.35 for the won', () => {
    expect(suggestRates('9.35', '0.12')[0]).toEqual({ type: 'inverse', jpyPerUnit: '0.107' });
  });

  it.each([
    ['12.2', '0.12', 100, '0.122'],
    ['58', '0.006', 10000, '0.0058'],
  ])('reads %s against %s as a rate per %i units', (typedRate, bundled, unitCount, jpyPerUnit) => {
    expect(suggestRates(typedRate, bundled)).toContainEqual({
      type: 'perUnits',
      unitCount,
      jpyPerUnit,
    });
  });

  it('offers nothing when no reading is near the bundled rate', () => {
    expect(suggestRates('15', '150')).toEqual([]);
  });
});
