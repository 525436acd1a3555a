import { createStore } from 'zustand/vanilla';

/**
 * Creates a store whose state mirrors SQLite through `readState(connection)`.
 * `createActions(commit, get)` returns the actions. `commit(task)` runs `task(connection)` and
 * reloads the state in one transaction, so a failure at any statement changes neither.
 */
export async function createDatabaseStore(database, readState, createActions) {
  const initialState = await database.read(readState);

  return createStore((set, get) => {
    async function commit(task, readChangedState = readState) {
      const state = await database.write(async (connection) => {
        await task(connection);
        return readChangedState(connection);
      });
      set(state);
    }

    return { ...initialState, ...createActions(commit, get) };
  });
}
