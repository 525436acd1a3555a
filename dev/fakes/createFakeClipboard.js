/** Holds text in memory, starting with the option `clipboard`. */
export function createFakeClipboard({ clipboard = '' }) {
  let storedText = clipboard;

  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
    },
  };
}
