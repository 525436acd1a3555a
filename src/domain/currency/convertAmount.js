import { Big } from 'big.js';

/** Returns `amount` × `jpyPerUnit` in whole yen, rounded half up. */
export function convertAmountToJpy(amount, jpyPerUnit) {
  return Big(amount).times(jpyPerUnit).toFixed(0, Big.roundHalfUp);
}

/** Returns the yen `amount` ÷ `jpyPerUnit` with two decimals, rounded half up. */
export function convertAmountFromJpy(amount, jpyPerUnit) {
  return Big(amount).div(jpyPerUnit).toFixed(2, Big.roundHalfUp);
}

export function convertAmount(amount, { jpyPerUnit, isFromJpy }) {
  return isFromJpy
    ? convertAmountFromJpy(amount, jpyPerUnit)
    : convertAmountToJpy(amount, jpyPerUnit);
}
