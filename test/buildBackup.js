import { serializeBackup } from '../src/domain/backup/backupFile';

export function buildBackup(overrides) {
  return {
    exportedAt: '2027-03-01T00:00:00.000Z',
    trips: [],
    favoritePhraseIds: [],
    rateOverrides: [],
    ...overrides,
  };
}

export function buildRateOverride(overrides) {
  return {
    currency: 'USD',
    jpyPerUnit: '150',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns the file text of a valid backup after `editContent` has changed its parsed JSON. */
export function buildBackupText(overrides, editContent = () => {}) {
  const content = JSON.parse(serializeBackup(buildBackup(overrides)));
  editContent(content);
  return JSON.stringify(content);
}

/** Sets the value that the keys in `path` lead to. JSON.stringify omits an undefined `value`. */
export function setValueAtPath(content, path, value) {
  const parent = path.slice(0, -1).reduce((container, key) => container[key], content);
  parent[path.at(-1)] = value;
}
