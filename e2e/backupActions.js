export async function openBackupScreen(app) {
  await app.pressButton(new RegExp(`^${app.t('home.settings')}$`));
  await app.pressButton(new RegExp(`^${app.t('settings.backup')}`));
}

/** Picks `file`, which is a path or a `{ name, mimeType, buffer }`, on the Backup screen. */
export async function chooseBackupFile(app, page, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.import.start'));
  await (await fileChooserPromise).setFiles(file);
}

/** Exports from the Backup screen and returns the path of the downloaded file. */
export async function exportBackupFile(app, page) {
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton(app.t('backup.export.start'));
  return (await downloadPromise).path();
}
