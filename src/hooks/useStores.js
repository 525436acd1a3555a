import { useContext } from 'react';
import { useStore } from 'zustand';

import { StoreContext } from '../context/StoreContext';

/** Subscribes to `selector` on the store `storeName` of `createStores`. */
function useNamedStore(storeName, selector) {
  return useStore(useContext(StoreContext)[storeName], selector);
}

export const useTripStore = (selector) => useNamedStore('tripStore', selector);
export const usePreferenceStore = (selector) => useNamedStore('preferenceStore', selector);
export const useClockStore = (selector) => useNamedStore('clockStore', selector);
export const useSnackbarStore = (selector) => useNamedStore('snackbarStore', selector);
export const useSpeechStore = (selector) => useNamedStore('speechStore', selector);
export const useBackupStore = (selector) => useNamedStore('backupStore', selector);
export const usePassportStore = (selector) => useNamedStore('passportStore', selector);
export const usePassportLockStore = (selector) => useNamedStore('passportLockStore', selector);

export const useActiveTrip = () => useTripStore((state) => state.activeTrip);
export const useToday = () => useClockStore((state) => state.today);

/** Returns the decrypted passport, which is never null for the children of PassportGate. */
export const usePassport = () => usePassportStore((state) => state.passport);
