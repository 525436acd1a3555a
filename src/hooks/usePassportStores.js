import { useNamedStore } from './useStores';

export const usePassportStore = (selector) => useNamedStore('passportStore', selector);
export const usePassportLockStore = (selector) => useNamedStore('passportLockStore', selector);

/** Returns the decrypted passport, which is never null for the children of PassportGate. */
export const usePassport = () => usePassportStore((state) => state.passport);
