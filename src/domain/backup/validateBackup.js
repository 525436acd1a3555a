import * as v from 'valibot';

import { MAX_TRIP_ROWS } from '../../config/limits';
import { backupSchema, countTripRows, ROW_COLLECTIONS } from './backupSchema';
import { InvalidBackupError } from './InvalidBackupError';

/** Throws if a row of `backup` has the id of an earlier row, or of a row in `otherTrips`. */
export function assertUniqueRowIds(backup, otherTrips = []) {
  for (const collection of ROW_COLLECTIONS) {
    const usedIds = new Set(otherTrips.flatMap((trip) => trip[collection].map((row) => row.id)));
    backup.trips.forEach((trip, tripIndex) =>
      assertUniqueField(backup, ['trips', tripIndex, collection], trip[collection], 'id', usedIds),
    );
  }
}

function assertUniqueField(backup, listPath, records, field, usedValues = new Set()) {
  records.forEach((record, index) => {
    if (usedValues.has(record[field]))
      throw new InvalidBackupError('duplicate', backup, [...listPath, index, field]);
    usedValues.add(record[field]);
  });
}

function assertRowLimit(backup) {
  const tripIndex = backup.trips.findIndex((trip) => countTripRows(trip) > MAX_TRIP_ROWS);
  if (tripIndex !== -1) throw new InvalidBackupError('tooManyRows', backup, ['trips', tripIndex]);
}

function assertSingleActiveTrip(backup) {
  const statuses = backup.trips.map((trip) => trip.status);
  const lastActiveIndex = statuses.lastIndexOf('active');
  if (lastActiveIndex !== statuses.indexOf('active'))
    throw new InvalidBackupError('secondActiveTrip', backup, ['trips', lastActiveIndex]);
}

/** Returns the normalized records of the parsed JSON `content`, or throws an InvalidBackupError. */
export function validateBackup(content) {
  // `message` applies to the issues for which a schema names none, such as a missing key.
  const result = v.safeParse(backupSchema, content, { abortEarly: true, message: 'invalid' });
  if (!result.success) {
    const { message, path } = result.issues[0];
    throw new InvalidBackupError(
      message,
      content,
      path.map(({ key }) => key),
    );
  }

  const backup = result.output;
  assertUniqueField(backup, ['trips'], backup.trips, 'id');
  assertUniqueField(backup, ['rateOverrides'], backup.rateOverrides, 'currency');
  assertUniqueRowIds(backup);
  assertRowLimit(backup);
  assertSingleActiveTrip(backup);
  return backup;
}
