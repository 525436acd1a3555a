import { createStore } from 'zustand/vanilla';

import { chooseVoice } from '../domain/speech/chooseVoice';
import { formatForSpeech } from '../domain/speech/formatForSpeech';

export function createSpeechStore({ speech }) {
  return createStore((set, get) => ({
    // Null before the first voice query answers and after one fails, which is not "no voices".
    voices: null,
    utterance: null,
    hasSpoken: false,

    // A failure here needs no message: `speakUtterance` repeats the query and rejects.
    async refreshVoices() {
      set({ voices: await speech.listVoices().catch(() => null) });
    },

    /** Speaks `{ id, text, languageCode, countryCode, rate }` unless its language has no voice. */
    async speakUtterance(utterance) {
      const { text, languageCode, countryCode, rate } = utterance;
      const isCurrent = () => get().utterance === utterance;

      set({ utterance, hasSpoken: true });
      try {
        if (!get().voices) set({ voices: await speech.listVoices() });
        const voice = chooseVoice(get().voices, languageCode, countryCode);
        if (voice && isCurrent()) await speech.speak(formatForSpeech(text), { voice, rate });
      } finally {
        if (isCurrent()) set({ utterance: null });
      }
    },

    stopSpeech() {
      if (!get().utterance) return;
      set({ utterance: null });
      speech.stop();
    },
  }));
}
