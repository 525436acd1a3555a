import { Big } from 'big.js';

const MAX_USUAL_RATIO = 2;
const SUGGESTION_SIGNIFICANT_DIGITS = 4;
// Exchange counters quote the won per 100 and the dong per 100, 1,000 or 10,000.
const QUOTED_UNIT_COUNTS = [100, 1000, 10000];

/** Tests whether `jpyPerUnit` is over twice or under half `bundledJpyPerUnit`. */
export function isUnusualRate(jpyPerUnit, bundledJpyPerUnit) {
  const bundledRate = Big(bundledJpyPerUnit);
  return (
    bundledRate.times(MAX_USUAL_RATIO).lt(jpyPerUnit) ||
    bundledRate.div(MAX_USUAL_RATIO).gt(jpyPerUnit)
  );
}

/**
 * Returns the usual rates that the number `typedRate` may have meant, each `{ type, jpyPerUnit }`.
 * `type` is `inverse` (foreign units per yen) or `perUnits` (yen per `unitCount` foreign units).
 */
export function suggestRates(typedRate, bundledJpyPerUnit) {
  const inverseRate = Big(1).div(typedRate).prec(SUGGESTION_SIGNIFICANT_DIGITS);
  const suggestions = [
    { type: 'inverse', jpyPerUnit: inverseRate.toFixed() },
    ...QUOTED_UNIT_COUNTS.map((unitCount) => ({
      type: 'perUnits',
      unitCount,
      jpyPerUnit: Big(typedRate).div(unitCount).toFixed(),
    })),
  ];
  return suggestions.filter(({ jpyPerUnit }) => !isUnusualRate(jpyPerUnit, bundledJpyPerUnit));
}
