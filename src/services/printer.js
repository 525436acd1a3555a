import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAPER } from '../config/paper';

// iOS takes its margins from this option, and Android from the document's @page rule.
const PAGE_OPTIONS = {
  width: PAPER.width,
  height: PAPER.height,
  margins: { top: PAPER.margin, right: PAPER.margin, bottom: PAPER.margin, left: PAPER.margin },
  // Without textZoom, Android's web view scales the text by the system font size.
  textZoom: 100,
};

export const printer = {
  /** Opens the system's print dialog. It resolves alike when the user cancels. */
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Opens the share sheet for a PDF of `html`, which stays in the cache until the next start. */
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const namedFile = new File(Paths.cache, 'Print', fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
