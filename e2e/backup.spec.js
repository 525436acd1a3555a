import { expect } from '@playwright/test';

import { bangkokTrip } from '../dev/fixtures/sampleTrips';
import { chooseBackupFile, openBackupScreen } from './backupActions';
import { test } from './previewTest';

async function exportBackup(app, page) {
  await openBackupScreen(app);
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton(app.t('backup.export.start'));
  return (await downloadPromise).path();
}

async function deleteActiveTrip(app, page) {
  await app.pressButton(new RegExp(`^${app.t('home.editTrip')}$`));
  await app.pressButton(app.t('tripEditor.delete'));
  await app.pressButton(app.t('common.confirmDelete'));
  await page.getByRole('button', { name: app.t('home.createTrip') }).waitFor();
}

test('a deleted trip is restored from an exported file', async ({ app, page }) => {
  await app.openPreview({ sample: 'bangkok' });
  const backupPath = await exportBackup(app, page);
  await app.openPreview();
  await deleteActiveTrip(app, page);

  await openBackupScreen(app);
  await chooseBackupFile(app, page, backupPath);
  await app.pressButton(app.t('importPreview.confirm'));

  await app.pressButton(new RegExp(`^${app.t('home.cards')}$`));
  await app.pressButton(new RegExp(`^${app.t('cards.kinds.checkIn')} `));
  await expect(page.getByText(bangkokTrip.stays[0].bookingRef)).toBeVisible();
});
