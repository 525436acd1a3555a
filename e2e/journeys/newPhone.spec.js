import { expect } from '@playwright/test';

import { bangkokTrip } from '../../dev/fixtures/sampleTrips';
import { chooseBackupFile, exportBackupFile, openBackupScreen } from '../backupActions';
import { pressExactButton } from '../editorActions';
import { test } from '../previewTest';
import { openTool, saveRate } from '../toolActions';

async function clearBrowserStorage(page, origin) {
  const session = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

test('a backup moves the trip, a favourite and a rate to a new phone', async ({
  app,
  page,
  baseURL,
}) => {
  const favoriteButton = page.getByRole('checkbox').first();
  await app.openPreview({ sample: 'bangkok' });
  await app.openTab('Phrases');
  await favoriteButton.click();
  await openTool(app, 'tools.converter');
  await pressExactButton(app, 'converter.editRate');
  await saveRate(app, '4.5');
  await pressExactButton(app, 'common.back');
  await app.openTab('TripOverview');
  await openBackupScreen(app);
  const backupPath = await exportBackupFile(app, page);

  await clearBrowserStorage(page, baseURL);
  await app.openPreview();
  await page.getByRole('button', { name: app.t('home.createTrip') }).waitFor();
  await openBackupScreen(app);
  await chooseBackupFile(app, page, backupPath);
  await pressExactButton(app, 'importPreview.confirm');

  await app.openTab('Phrases');
  await expect(favoriteButton).toBeChecked();
  await app.openTab('Tools');
  await expect(page.getByRole('button', { name: '100 THB = 450' })).toBeVisible();
  await app.openTab('TripOverview');
  await pressExactButton(app, 'home.cards');
  await app.pressButton(new RegExp(`^${app.t('cards.kinds.checkIn')} `));
  await expect(page.getByText(bangkokTrip.stays[0].bookingRef)).toBeVisible();
});
