import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { assertFileSize } from '../utils/assertFileSize';

export const fileSharing = {
  /**
   * Opens the share sheet for a JSON file. It resolves alike when the user cancels. The receiving
   * app may read the file later, so it stays in the cache until the next start.
   */
  async shareJsonFile({ fileName, text }) {
    const file = new File(Paths.cache, 'Export', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Resolves with the `{ fileName, text }` of the file that the user picks, or null on cancel. */
  async pickTextFile({ maxByteCount }) {
    // There is no type filter, because mail and cloud apps report a JSON file under various types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;

    const cachedCopy = new File(assets[0].uri);
    try {
      assertFileSize(cachedCopy.size, maxByteCount);
      return { fileName: assets[0].name, text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
