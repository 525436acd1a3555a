import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { StoreContext } from '../context/StoreContext';
import { chooseVoice } from '../domain/speech/chooseVoice';
import { useSpeechStore, usePreferenceStore, useSnackbarStore } from './useStores';

/** Tests whether `utteranceId` is playing. Call it in the button, so that nothing else re-renders. */
export function useIsSpeaking(utteranceId) {
  return useSpeechStore((state) => state.utterance?.id === utteranceId);
}

/**
 * Gives a screen `{ isVoiceMissing, toggleSpeech }` for bundled text in `languageCode`.
 * `toggleSpeech(utteranceId, text)` speaks at the stored rate, or stops if that id is playing.
 * Speech also stops when the language changes, the screen loses focus or the app is left.
 */
export function useSpeech(languageCode, countryCode) {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { speechStore } = useContext(StoreContext);
  const rate = usePreferenceStore((state) => state.settings.speechRate);
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const isVoiceMissing = useSpeechStore(
    ({ voices }) => voices !== null && !chooseVoice(voices, languageCode),
  );

  useFocusEffect(
    useCallback(() => {
      const { refreshVoices, stopSpeech } = speechStore.getState();
      refreshVoices();
      // The user leaves the app to install a voice.
      const unsubscribe = appState.subscribe((state) => {
        if (state === 'active') refreshVoices();
        if (state === 'background') stopSpeech();
      });
      return () => {
        unsubscribe();
        stopSpeech();
      };
    }, [appState, speechStore]),
  );

  useEffect(() => speechStore.getState().stopSpeech, [languageCode, speechStore]);

  const toggleSpeech = useCallback(
    (utteranceId, text) => {
      const { utterance, hasSpoken, speakUtterance, stopSpeech } = speechStore.getState();
      if (utterance?.id === utteranceId) {
        stopSpeech();
        return;
      }
      // No API reports silent mode, so the first playback of each launch mentions it.
      if (!hasSpoken) showSnackbar(t('speech.silentMode'), { icon: 'volume-high' });
      speakUtterance({ id: utteranceId, text, languageCode, countryCode, rate }).catch(() =>
        showSnackbar(t('speech.failed'), { isError: true }),
      );
    },
    [countryCode, languageCode, rate, showSnackbar, speechStore, t],
  );

  return { isVoiceMissing, toggleSpeech };
}
