import { MAX_TRIP_ROWS } from '../../config/limits';
import { COUNTRY_CODES } from '../../data/countries';
import { ROW_COLLECTIONS } from '../../domain/backup/backupSchema';
import { LIMITS_BY_ERROR } from '../../domain/schemas/fieldSchemas';
import { getTripTitle } from '../../domain/trips/getTripTitle';
import { UserFacingError } from '../../utils/UserFacingError';
import { FIELD_LABEL_KEYS } from './fieldLabelKeys';

const LIMITS_BY_REASON = { ...LIMITS_BY_ERROR, tooManyRows: MAX_TRIP_ROWS };
// The texts of these reasons ask the user to fill in a form field, which does not apply to a file.
const FORM_ONLY_REASONS = ['required', 'dateTimeIncomplete'];

// `trip` has not passed validation, so it and its fields may have any JSON type.
function findTripTitle(trip, language) {
  if (typeof trip?.title === 'string' && trip.title.trim()) return trip.title;
  if (!COUNTRY_CODES.includes(trip?.destinationCode)) return null;
  return getTripTitle({ destinationCode: trip.destinationCode }, language);
}

function listRecordNames({ backup, path }, { t, language }) {
  const [listName, index, collection, rowIndex] = path;
  const nameRecord = (name, recordIndex) =>
    t(`backup.records.${name}`, { number: recordIndex + 1 });

  if (index === undefined) return [];
  if (listName !== 'trips') return [nameRecord(listName, index)];
  const tripName = findTripTitle(backup.trips[index], language) ?? nameRecord(listName, index);
  const isInRow = ROW_COLLECTIONS.includes(collection) && rowIndex !== undefined;
  return isInRow ? [tripName, nameRecord(collection, rowIndex)] : [tripName];
}

/**
 * Describes a UserFacingError or InvalidBackupError in the language of `i18n`. `recordNames` names
 * the trip and the row that hold the invalid value, and `cause` names its field and the failed check.
 */
export function describeRefusal(error, i18n) {
  const { t } = i18n;
  if (error instanceof UserFacingError)
    return { recordNames: [], cause: t(`errors.${error.code}`, error.parameters) };

  const field = error.path.findLast((key) => Object.hasOwn(FIELD_LABEL_KEYS, key));
  const reason = FORM_ONLY_REASONS.includes(error.reason) ? 'invalid' : error.reason;
  return {
    recordNames: listRecordNames(error, i18n),
    cause: t(`validation.${reason}`, {
      label: t(FIELD_LABEL_KEYS[field]),
      limit: LIMITS_BY_REASON[reason],
    }),
  };
}
