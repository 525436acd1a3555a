import { screen } from '@testing-library/react-native';

import { parisTrip, shelvedTrips } from '../../dev/fixtures/sampleTrips';
import { findActiveTrip } from '../../src/db/tripRepository';
import { parseBackup } from '../../src/domain/backup/backupFile';
import { buildBackupText, setValueAtPath } from '../buildBackup';
import { renderApp } from '../renderApp';
import { pressButton, selectRadio } from '../userActions';

const parisBackupText = buildBackupText({ trips: [parisTrip] });
const newerParisTrip = { ...parisTrip, title: 'Edited', updatedAt: '2027-03-20T00:00:00.000Z' };

async function openBackupScreen(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Backup/);
  return app;
}

async function chooseFile(services, text) {
  services.fileSharing.setPickedFile({ fileName: 'backup.json', text });
  await pressButton('Choose file');
}

describe('export', () => {
  it('shares one file with every trip', async () => {
    const trips = [parisTrip, shelvedTrips[0]];
    const { services } = await openBackupScreen({ trips });

    await pressButton('Export file');

    expect(services.fileSharing.sharedFiles.map((file) => parseBackup(file.text).trips)).toEqual([
      trips,
    ]);
  });

  it('is disabled while there is no data', async () => {
    await openBackupScreen();

    expect(screen.getByRole('button', { name: 'Export file' })).toBeDisabled();
  });

  it('reports a failure to write the file', async () => {
    const shareJsonFile = jest.fn().mockRejectedValue(new Error('no space left'));
    await openBackupScreen({ trips: [parisTrip], services: { fileSharing: { shareJsonFile } } });

    await pressButton('Export file');

    expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows what it will add before it stores anything', async () => {
    const { services, connection } = await openBackupScreen();

    await chooseFile(services, parisBackupText);

    expect(await screen.findByText(/^1 to add, 0 to replace/)).toBeOnTheScreen();
    expect(await findActiveTrip(connection)).toBeNull();
  });

  it('stores the trip once confirmed', async () => {
    const { services, connection } = await openBackupScreen();
    await chooseFile(services, parisBackupText);

    await pressButton('Import');

    await screen.findByText('Backup imported');
    expect(await findActiveTrip(connection)).toEqual(parisTrip);
  });

  it('preselects the stored trip when it is newer', async () => {
    const { services } = await openBackupScreen({ trips: [newerParisTrip] });

    await chooseFile(services, parisBackupText);

    expect(await screen.findByRole('radio', { name: /Keep this phone's/ })).toBeChecked();
  });

  it('replaces a newer trip when the user chooses the file', async () => {
    const { services, connection } = await openBackupScreen({ trips: [newerParisTrip] });
    await chooseFile(services, parisBackupText);

    await selectRadio(/Use the file's/);
    await pressButton('Import');

    await screen.findByText('Backup imported');
    expect(await findActiveTrip(connection)).toEqual(parisTrip);
  });

  it('offers no import when the file holds nothing new', async () => {
    const { services } = await openBackupScreen({ trips: [parisTrip] });

    await chooseFile(services, parisBackupText);

    await screen.findByText('Same');
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('stays on the preview when the write fails', async () => {
    const { services, connection } = await openBackupScreen();
    await chooseFile(services, parisBackupText);
    connection.failStatementAt(1);

    await pressButton('Import');

    await screen.findByText(/^Could not import, and nothing has changed/);
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('names the cause for a truncated file', async () => {
    const { services } = await openBackupScreen();

    await chooseFile(services, parisBackupText.slice(0, 200));

    expect(await screen.findByText(/^The file is damaged or incomplete/)).toBeOnTheScreen();
  });

  it('names the trip, row and field of an invalid value', async () => {
    const { services } = await openBackupScreen();
    const text = buildBackupText({ trips: [parisTrip] }, (content) =>
      setValueAtPath(content, ['trips', 0, 'stays', 0, 'checkIn'], '03/05/2027'),
    );

    await chooseFile(services, text);

    expect(await screen.findByLabelText('This file cannot be imported')).toHaveTextContent(
      /春のパリとリヨン.*Stay 1.*Check-in is not valid/,
    );
  });

  it('shows no message when the picker is cancelled', async () => {
    await openBackupScreen();

    await pressButton('Choose file');

    expect(screen.queryByText(/cannot be imported|Could not|Review import/)).toBeNull();
  });
});
