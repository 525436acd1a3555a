import { createStore } from 'zustand/vanilla';

import { UserFacingError } from '../utils/UserFacingError';

// Android reports `background` while the app's own camera, picker or prompt is open.
const SYSTEM_PROMPT_TIMEOUT_MS = 60_000;

/**
 * Decides when `passportStore` may hold decrypted data. `status` is one of
 *   locked       nothing is loaded and no attempt is running
 *   unlocking    authentication or decryption is running
 *   unlocked     the passport is loaded
 *   refused      authentication failed or was cancelled
 *   noPasscode   the lock is on, but the phone has no screen lock
 *   readFailed   access was granted, but the passport could not be read
 */
export function createPassportLockStore(
  { authenticator, clock },
  { passportStore, preferenceStore },
) {
  const { loadPassport, unloadPassport, deletePassport } = passportStore.getState();
  const { saveSetting } = preferenceStore.getState();
  const isLockEnabled = () => preferenceStore.getState().settings.passportLock;
  // An attempt that started before the latest lock must not unlock.
  let lockCount = 0;
  let backgroundedAt = null;

  // The absolute value makes a clock that was set back count as a timeout.
  const hasPromptTimedOut = () =>
    backgroundedAt !== null && Math.abs(clock.getNow() - backgroundedAt) > SYSTEM_PROMPT_TIMEOUT_MS;

  return createStore((set, get) => {
    async function runSystemPrompt(openPrompt) {
      set({ isSystemPromptOpen: true });
      try {
        return await openPrompt();
      } finally {
        set({ isSystemPromptOpen: false });
      }
    }

    function authenticateUser(labels) {
      return runSystemPrompt(() => authenticator.authenticateUser(labels)).catch(() => 'refused');
    }

    function lockPassport() {
      lockCount += 1;
      backgroundedAt = null;
      set({ status: 'locked' });
      return unloadPassport();
    }

    return {
      status: 'locked',
      isSystemPromptOpen: false,
      lockPassport,
      /** Runs `openPrompt`, during which a short time in the background does not lock. */
      runSystemPrompt,

      async unlockPassport(labels) {
        if (get().status !== 'locked') return;
        const initialLockCount = lockCount;
        set({ status: 'unlocking' });

        const result = isLockEnabled() ? await authenticateUser(labels) : 'success';
        if (lockCount !== initialLockCount) return;
        if (result !== 'success') {
          set({ status: result });
          return;
        }

        const status = await loadPassport().then(
          () => 'unlocked',
          () => 'readFailed',
        );
        if (lockCount === initialLockCount) set({ status });
      },

      async handleAppStateChange(appState) {
        if (appState === 'background' && get().isSystemPromptOpen) {
          backgroundedAt ??= clock.getNow();
          return;
        }
        const shouldLock = appState === 'background' || hasPromptTimedOut();
        if (appState === 'active') backgroundedAt = null;
        if (shouldLock && isLockEnabled()) await lockPassport();
      },

      /** Authenticates in both directions, so the lock is never on without a working way in. */
      async setLockEnabled(isEnabled, labels) {
        const result = await authenticateUser(labels);
        if (result === 'noPasscode')
          throw new UserFacingError(isEnabled ? 'passcodeNeededToLock' : 'passcodeNeededToUnlock');
        if (result !== 'success') throw new UserFacingError('lockUnchanged');
        await saveSetting('passportLock', isEnabled);
      },

      /**
       * Deletes a passport that cannot be opened, and starts a new attempt. On a phone with no
       * passcode it also turns the lock off, which nothing else does without authentication.
       */
      async resetPassport() {
        const hasNoPasscode = get().status === 'noPasscode';
        await deletePassport();
        if (hasNoPasscode) await saveSetting('passportLock', false);
        await lockPassport();
      },
    };
  });
}
