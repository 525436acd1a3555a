import { parisTrip } from '../../../dev/fixtures/sampleTrips';
import { buildBackup, buildRateOverride } from '../../../test/buildBackup';
import { ROW_COLLECTIONS } from '../../domain/backup/backupSchema';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { createI18n } from '../../i18n/createI18n';
import { describeRefusal } from './describeRefusal';
import { FIELD_LABEL_KEYS } from './fieldLabelKeys';

const i18n = createI18n('en');

function describeInvalidTrip(trip, reason, tripPath) {
  const error = new InvalidBackupError(reason, buildBackup({ trips: [trip] }), [
    'trips',
    0,
    ...tripPath,
  ]);
  return describeRefusal(error, i18n);
}

describe('describeRefusal', () => {
  it('names the trip, the row, the field and the limit', () => {
    expect(describeInvalidTrip(parisTrip, 'noteTooLong', ['places', 2, 'note'])).toEqual({
      recordNames: ['春のパリとリヨン', 'Place 3'],
      cause: 'Note can have up to 2,000 characters',
    });
  });

  it.each([
    [{ title: 'B&B <Roma> {{label}} $t(a)' }, 'B&B <Roma> {{label}} $t(a)'],
    [{ title: { text: 'Paris' }, destinationCode: 'FR' }, 'France'],
    [{ destinationCode: 'XX' }, 'Trip 1'],
    [null, 'Trip 1'],
  ])('names the trip %j as %s', (trip, expectedName) => {
    expect(describeInvalidTrip(trip, 'invalid', ['id']).recordNames).toEqual([expectedName]);
  });

  it('has a label for every field of a backup', () => {
    const rows = ROW_COLLECTIONS.map((collection) => parisTrip[collection][0]);
    const { tripId, sortIndex, ...fields } = Object.assign(
      buildBackup(),
      buildRateOverride(),
      parisTrip,
      ...rows,
    );

    expect(Object.keys(fields).filter((field) => !i18n.exists(FIELD_LABEL_KEYS[field]))).toEqual(
      [],
    );
  });
});
