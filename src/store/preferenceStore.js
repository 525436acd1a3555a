import {
  addFavoritePhrase,
  listFavoritePhraseIds,
  removeFavoritePhrase,
} from '../db/favoritePhraseRepository';
import {
  deleteRateOverride,
  listRateOverrides,
  saveRateOverride,
} from '../db/rateOverrideRepository';
import { readSettings, saveSetting } from '../db/settingsRepository';
import { createDatabaseStore } from './createDatabaseStore';

// A null interfaceLanguage follows the phone.
const DEFAULT_SETTINGS = {
  passportLock: false,
  speechRate: 1,
  interfaceLanguage: null,
  currencyChoice: null,
};

export async function readPreferenceState(connection) {
  return {
    settings: { ...DEFAULT_SETTINGS, ...(await readSettings(connection)) },
    rateOverrides: await listRateOverrides(connection),
    favoritePhraseIds: await listFavoritePhraseIds(connection),
  };
}

export function createPreferenceStore(database, { clock }) {
  return createDatabaseStore(database, readPreferenceState, (commit) => ({
    saveSetting: (name, value) => commit((connection) => saveSetting(connection, name, value)),

    saveRateOverride: (currency, jpyPerUnit) =>
      commit((connection) =>
        saveRateOverride(connection, {
          currency,
          jpyPerUnit,
          updatedAt: clock.getNow().toISOString(),
        }),
      ),

    deleteRateOverride: (currency) =>
      commit((connection) => deleteRateOverride(connection, currency)),

    addFavoritePhrase: (phraseId) =>
      commit((connection) => addFavoritePhrase(connection, phraseId)),

    removeFavoritePhrase: (phraseId) =>
      commit((connection) => removeFavoritePhrase(connection, phraseId)),
  }));
}
