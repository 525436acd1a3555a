import { bangkokTrip, parisTrip, shelvedTrips } from '../../dev/fixtures/sampleTrips';
import { buildLongTextTrip } from '../../dev/fixtures/stressTrips';
import { buildBackupText, buildRateOverride, setValueAtPath } from '../../test/buildBackup';
import { chooseBackupFile, openBackupScreen } from '../backupActions';
import { openTool } from '../toolActions';
import { test } from './captureTest';

function createFile(text) {
  return {
    name: 'tabifuda-backup-2027-03-01-0900.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
}

test('import on a new phone', async ({ app, page, captureScreen }) => {
  const text = buildBackupText({
    trips: [parisTrip, shelvedTrips[0], { ...buildLongTextTrip(), status: 'shelved' }],
    favoritePhraseIds: ['hotel.checkIn', 'hotel.haveReservation'],
    rateOverrides: [buildRateOverride()],
  });
  await app.openPreview();
  await openBackupScreen(app);
  await captureScreen('backup-empty');
  await chooseBackupFile(app, page, createFile(text));
  await captureScreen('import-preview');
  await app.pressButton(app.t('importPreview.confirm'));
  await page.getByText(app.t('importPreview.done')).waitFor();
  await app.openPreview();
  await openBackupScreen(app);
  await captureScreen('backup');
  const otherRateText = buildBackupText({
    rateOverrides: [
      buildRateOverride({ jpyPerUnit: '155.2', updatedAt: '2027-02-01T03:00:00.000Z' }),
    ],
  });
  await chooseBackupFile(app, page, createFile(otherRateText));
  await captureScreen('import-preview-rate');
});

test('import of an older trip', async ({ app, page, captureScreen }) => {
  const olderTrip = { ...parisTrip, places: [], updatedAt: '2026-12-24T11:30:00.000Z' };
  await app.openPreview({ sample: 'paris' });
  await openBackupScreen(app);
  await chooseBackupFile(
    app,
    page,
    createFile(
      buildBackupText({
        trips: [olderTrip, { ...bangkokTrip, status: 'shelved' }, shelvedTrips[0]],
      }),
    ),
  );
  await captureScreen('import-preview-keep');
  await app.pressByRole('radio', app.t('importPreview.useFile'));
  await captureScreen('import-preview-replace');
});

test('refused files', async ({ app, page, captureScreen }) => {
  const invalidText = buildBackupText({ trips: [parisTrip] }, (content) =>
    setValueAtPath(content, ['trips', 0, 'stays', 0, 'checkOut'], '2027-05-01'),
  );
  await app.openPreview();
  await openBackupScreen(app);
  await chooseBackupFile(app, page, createFile(invalidText.slice(0, 100)));
  await captureScreen('import-refused-damaged');
  await app.pressButton(app.t('common.close'));
  await chooseBackupFile(app, page, createFile(invalidText));
  await captureScreen('import-refused-value');
});

const PAPER_COPY_STATES = {
  'paper-copy': { sample: 'bangkok' },
  'paper-copy-blanks': { sample: 'paris' },
  'paper-copy-long-text': { sample: 'longText' },
  'paper-copy-empty': {},
};

for (const [name, parameters] of Object.entries(PAPER_COPY_STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await app.openPreview(parameters);
    await openTool(app, 'tools.paperCopy');
    await captureScreen(name);
  });
}
