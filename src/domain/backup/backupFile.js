// Converts between a backup and the text of its file. docs/backup-format.md describes the file.
import { MAX_BACKUP_BYTES } from '../../config/limits';
import { assertFileSize } from '../../utils/assertFileSize';
import { UserFacingError } from '../../utils/UserFacingError';
import { ROW_COLLECTIONS } from './backupSchema';
import { validateBackup } from './validateBackup';

const FORMAT_NAME = 'tabifuda-backup';
const FORMAT_VERSION = 1;

// A decoder yields this for bytes that are not UTF-8. Export escapes it, so a raw one is lost text.
const REPLACEMENT_CHARACTER = '\uFFFD';

function mapRows(trip, mapRow) {
  const entries = ROW_COLLECTIONS.map((collection) => [collection, trip[collection].map(mapRow)]);
  return { ...trip, ...Object.fromEntries(entries) };
}

// In the file, nesting gives a row's tripId and array order gives its sortIndex.
const toFileTrip = (trip) => mapRows(trip, ({ tripId, sortIndex, ...row }) => row);
const toStoredTrip = (trip) =>
  mapRows(trip, (row, sortIndex) => ({ ...row, tripId: trip.id, sortIndex }));

/** Returns what the user entered in `trip`, without its shelf state and timestamps. */
export function getTripContent(trip) {
  const { status, shelvedAt, createdAt, updatedAt, ...content } = toFileTrip(trip);
  return content;
}

function parseJson(text) {
  try {
    // trim also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new UserFacingError(text.includes(FORMAT_NAME) ? 'backupDamaged' : 'backupForeign');
  }
}

/**
 * Returns the `{ exportedAt, trips, favoritePhraseIds, rateOverrides }` in `text`. Throws a
 * UserFacingError if the file as a whole is unusable, and an InvalidBackupError for one value.
 */
export function parseBackup(text) {
  if (text.trim() === '') throw new UserFacingError('backupEmpty');
  const content = parseJson(text);
  if (content?.format !== FORMAT_NAME) throw new UserFacingError('backupForeign');
  if (content.version !== FORMAT_VERSION) {
    const isNewer = Number.isInteger(content.version) && content.version > FORMAT_VERSION;
    throw new UserFacingError(isNewer ? 'backupTooNew' : 'backupDamaged');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) throw new UserFacingError('backupEncoding');

  const backup = validateBackup(content);
  return { ...backup, trips: backup.trips.map(toStoredTrip) };
}

/** Returns the text of the file for `backup`. Throws if import would refuse that text. */
export function serializeBackup({ exportedAt, trips, favoritePhraseIds, rateOverrides }) {
  const content = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    trips: trips.map(toFileTrip),
    favoritePhraseIds,
    rateOverrides,
  };
  const text = JSON.stringify(content).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');

  assertFileSize(new TextEncoder().encode(text).length, MAX_BACKUP_BYTES, 'exportTooLarge');
  validateBackup(content);
  return text;
}
