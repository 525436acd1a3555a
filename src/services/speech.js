import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android's first voice query waits for the engine with no timeout of its own.
const VOICE_QUERY_TIMEOUT_MS = 5000;
// A removed iOS voice and an Android engine that has shut down both fail without any event.
const START_TIMEOUT_MS = 6000;

function listVoices() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`voice query exceeded ${VOICE_QUERY_TIMEOUT_MS} ms`)),
      VOICE_QUERY_TIMEOUT_MS,
    );
    Speech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

// Android reads a whole tag such as zh-TW as an unknown language and falls back to the phone's.
function getLanguageOption(voice) {
  return Platform.OS === 'android' ? voice.language.split(/[-_]/)[0] : voice.language;
}

export function createSpeech() {
  let finishUtterance = null;

  function stop() {
    finishUtterance?.();
    return Speech.stop();
  }

  /**
   * Replaces any current speech. Resolves when `text` ends or is stopped, and rejects when the
   * engine fails or never starts. `voice` is an entry of `listVoices`.
   */
  function speak(text, { voice, rate }) {
    // Speech.speak queues behind the current utterance.
    const stopPromise = stop();

    return new Promise((resolve, reject) => {
      let isFinished = false;
      const timeoutId = setTimeout(() => {
        finish(new Error(`speech did not start within ${START_TIMEOUT_MS} ms`));
        Speech.stop();
      }, START_TIMEOUT_MS);

      function finish(error) {
        isFinished = true;
        clearTimeout(timeoutId);
        if (error) reject(error);
        else resolve();
      }

      function startUtterance() {
        if (isFinished) return;
        Speech.speak(text, {
          voice: voice.identifier,
          language: getLanguageOption(voice),
          rate,
          // The app's own audio session is muted by the iOS silent switch.
          useApplicationAudioSession: false,
          onStart: () => clearTimeout(timeoutId),
          onDone: finish,
          onStopped: finish,
          onError: finish,
        });
      }

      finishUtterance = finish;
      stopPromise.then(startUtterance).catch(finish);
    });
  }

  return { listVoices, speak, stop };
}
