import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves with an empty string when the clipboard has no text or the user refuses the paste. */
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
