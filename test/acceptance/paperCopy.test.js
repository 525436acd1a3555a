import { fireEvent, screen } from '@testing-library/react-native';

import { bangkokTrip, parisTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

async function openPaperCopyScreen(options) {
  const app = await renderApp(options);
  await openTab('Tools');
  await pressButton(/paper copy/i);
  return app;
}

describe('paper copy', () => {
  it('prints the active trip', async () => {
    const { services } = await openPaperCopyScreen({
      trips: [{ ...bangkokTrip, status: 'shelved' }, parisTrip],
    });

    await pressButton('Print');

    expect(services.printer.printJobs).toEqual([expect.stringContaining('Hôtel des Lilas')]);
  });

  it('shares a PDF named after the trip', async () => {
    const { services } = await openPaperCopyScreen({ trips: [bangkokTrip] });

    await pressButton('Share PDF');

    expect(services.printer.sharedPdfs).toEqual([
      { fileName: 'tabifuda-thailand-2027-05-03.pdf', html: expect.stringContaining('วัดโพธิ์') },
    ]);
  });

  it('counts the fields that will be blank', async () => {
    await openPaperCopyScreen({ trips: [parisTrip] });

    expect(screen.getByText('2 fields print as blanks')).toBeOnTheScreen();
  });

  it('disables sharing while the print dialog is open', async () => {
    const printer = { printHtml: () => new Promise(() => {}) };
    await openPaperCopyScreen({ trips: [parisTrip], services: { printer } });

    // pressButton would await the print job, which never settles.
    fireEvent.press(screen.getByRole('button', { name: 'Print' }));

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('reports a failed print job', async () => {
    const printer = { printHtml: jest.fn().mockRejectedValue(new Error('no print service')) };
    await openPaperCopyScreen({ trips: [parisTrip], services: { printer } });

    await pressButton('Print');

    expect(await screen.findByText(/^Could not print/)).toBeOnTheScreen();
  });

  it('shows the empty state when no trip is active', async () => {
    await openPaperCopyScreen();

    expect(screen.getByRole('heading', { name: 'No trip to print' })).toBeOnTheScreen();
  });
});
