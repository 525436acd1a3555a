import { createStore } from 'zustand/vanilla';

import { readBackupData, writeBackupData } from '../db/backupRepository';
import { serializeBackup } from '../domain/backup/backupFile';
import { planImport, selectImportedData } from '../domain/backup/importPlan';
import { toWallClock } from '../utils/calendarDates';
import { readPreferenceState } from './preferenceStore';
import { readTripState } from './tripStore';

/** `tabifuda-backup-2027-05-03-0935.json`; some file systems forbid a colon. */
function formatFileName(localDateTime) {
  return `tabifuda-backup-${localDateTime.replace('T', '-').replace(':', '')}.json`;
}

export function createBackupStore(database, { clock }, { tripStore, preferenceStore }) {
  return createStore(() => ({
    async createBackupFile() {
      const now = clock.getNow();
      const storedData = await database.read(readBackupData);
      return {
        fileName: formatFileName(toWallClock(now.getTime(), clock.getTimeZone())),
        text: serializeBackup({ exportedAt: now.toISOString(), ...storedData }),
      };
    },

    previewImport: async (backup) => planImport(backup, await database.read(readBackupData)),

    /** Writes `backup` and reloads both stores in one transaction. See `shouldImportItem` for `choices`. */
    async importBackup(backup, choices = {}) {
      const { tripState, preferenceState } = await database.write(async (connection) => {
        const plan = planImport(backup, await readBackupData(connection));
        await writeBackupData(connection, selectImportedData(plan, choices));
        return {
          tripState: await readTripState(connection),
          preferenceState: await readPreferenceState(connection),
        };
      });
      tripStore.setState(tripState);
      preferenceStore.setState(preferenceState);
    },
  }));
}
