export function createFakeAppState() {
  const listeners = new Set();
  let state = 'active';

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      state = nextState;
      [...listeners].forEach((listener) => listener(nextState));
    },
  };
}
