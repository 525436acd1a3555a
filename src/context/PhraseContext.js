import { createContext, useContext } from 'react';

/** Gives the rows of the Phrases tab `{ languageCode, isVoiceMissing, toggleSpeech, showPhrase }`. */
export const PhraseContext = createContext(null);

export function usePhraseContext() {
  return useContext(PhraseContext);
}
