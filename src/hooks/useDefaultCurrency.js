import { getDefaultCurrencyCode } from '../domain/currency/getDefaultCurrencyCode';
import { useGuardedAction } from './useGuardedAction';
import { usePreferenceStore } from './useStores';

/** Reads and sets the currency with which the converter opens while today's country is `countryCode`. */
export function useDefaultCurrency(countryCode) {
  const runAction = useGuardedAction();
  const currencyChoice = usePreferenceStore((state) => state.settings.currencyChoice);
  const saveSetting = usePreferenceStore((state) => state.saveSetting);

  return {
    defaultCurrencyCode: getDefaultCurrencyCode(countryCode, currencyChoice),
    saveDefaultCurrency: (currencyCode) =>
      runAction(() => saveSetting('currencyChoice', { countryCode, currencyCode })),
  };
}
