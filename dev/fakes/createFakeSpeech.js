const VOICE_TAGS = {
  en: 'en-US',
  fr: 'fr-FR',
  nl: 'nl-NL',
  de: 'de-DE',
  it: 'it-IT',
  es: 'es-ES',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  yue: 'yue-HK',
  ko: 'ko-KR',
  th: 'th-TH',
  vi: 'vi-VN',
};

/**
 * Makes no sound, and records each `{ text, language, rate }` in `utterances`. It has a voice for
 * every language except `missingVoice`. An utterance lasts `speechDurationMs`, or else until `stop`.
 */
export function createFakeSpeech({ missingVoice, speechDurationMs } = {}) {
  const utterances = [];
  const state = { missingVoice, isSpeaking: false };
  let finishUtterance = null;
  let timeoutId = null;

  async function stop() {
    clearTimeout(timeoutId);
    state.isSpeaking = false;
    finishUtterance?.();
  }

  return {
    utterances,
    state,
    stop,

    listVoices: async () =>
      Object.entries(VOICE_TAGS)
        .filter(([languageCode]) => languageCode !== state.missingVoice)
        .map(([, tag]) => ({ identifier: `${tag}-local`, language: tag, quality: 'Default' })),

    speak(text, { voice, rate }) {
      stop();
      utterances.push({ text, language: voice.language, rate });
      state.isSpeaking = true;
      if (speechDurationMs) timeoutId = setTimeout(stop, speechDurationMs);
      return new Promise((resolve) => {
        finishUtterance = resolve;
      });
    },
  };
}
