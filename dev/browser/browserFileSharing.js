import { assertFileSize } from '../../src/utils/assertFileSize';

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Stands in for the share sheet with a download, and for the picker with the file chooser. */
export const browserFileSharing = {
  async shareJsonFile({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },

  async pickTextFile({ maxByteCount }) {
    const file = await chooseFile();
    if (!file) return null;
    assertFileSize(file.size, maxByteCount);
    return { fileName: file.name, text: await file.text() };
  },
};
