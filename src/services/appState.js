import { AppState } from 'react-native';

/** The state is `active`, `inactive` or `background`. */
export const appState = {
  getState: () => AppState.currentState,

  /** Calls `listener(state)` on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
