import { createStore } from 'zustand/vanilla';

import { HOME_CURRENCY_CODE } from '../data/currencies';
import { applyKeypadKey } from '../domain/currency/applyKeypadKey';
import { parsePastedPrice } from '../domain/currency/parsePastedPrice';

/** Returns the currency that is typed and the currency of the result. */
export function getCurrencyPair({ currencyCode, isFromJpy }) {
  return isFromJpy ? [HOME_CURRENCY_CODE, currencyCode] : [currencyCode, HOME_CURRENCY_CODE];
}

/** The state of one Converter screen. Only the amounts subscribe to `entry`, which each key changes. */
export function createConverterStore(initialCurrencyCode) {
  return createStore((set) => ({
    currencyCode: initialCurrencyCode,
    isFromJpy: false,
    entry: '0',
    // As on a calculator, a digit after an amount that was not just typed starts a new amount.
    isEntryComplete: false,

    pressKey: (key) =>
      set(({ entry, isEntryComplete }) => ({
        entry: applyKeypadKey(isEntryComplete && key !== 'backspace' ? '0' : entry, key),
        isEntryComplete: false,
      })),

    setAmount: (amount) => set({ entry: amount, isEntryComplete: true }),

    selectCurrency: (currencyCode) => set({ currencyCode, isEntryComplete: true }),

    swapDirection: () => set(({ isFromJpy }) => ({ isFromJpy: !isFromJpy, isEntryComplete: true })),

    pastePrice: (text) =>
      set((state) => {
        const { currencyCode, amount } = parsePastedPrice(text, getCurrencyPair(state));
        const isFromJpy = currencyCode === HOME_CURRENCY_CODE;
        return {
          currencyCode: isFromJpy ? state.currencyCode : currencyCode,
          isFromJpy,
          entry: amount,
          isEntryComplete: true,
        };
      }),
  }));
}
