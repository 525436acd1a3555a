import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from './printer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const html = '<p>Paris</p>';
const moveFile = jest.fn();
const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation((...segments) => ({ uri: segments.join('/'), move: moveFile }));
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

describe('printHtml', () => {
  it('requests A4 paper', async () => {
    await printer.printHtml(html);

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html, width: 595, height: 842 }),
    );
  });

  it('ignores the system text size', async () => {
    await printer.printHtml(html);

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it('resolves when the user closes the iOS print dialog', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printHtml(html)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(printer.printHtml(html)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('sharePdf', () => {
  it('renders on A4 paper', async () => {
    await printer.sharePdf({ fileName: 'trip.pdf', html });

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html, width: 595, height: 842 }),
    );
  });

  it('moves the PDF over any earlier file named fileName', async () => {
    await printer.sharePdf({ fileName: 'trip.pdf', html });

    expect(moveFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///cache/Print/trip.pdf' }),
      { overwrite: true },
    );
  });

  it('shares the file named fileName', async () => {
    await printer.sharePdf({ fileName: 'trip.pdf', html });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Print/trip.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('shares nothing when the move fails', async () => {
    moveFile.mockRejectedValue(new Error('no space left'));

    await expect(printer.sharePdf({ fileName: 'trip.pdf', html })).rejects.toThrow('no space left');

    expect(shareAsync).not.toHaveBeenCalled();
  });
});
