import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmergencyButton } from '../components/common/EmergencyButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PhraseBrowser } from '../components/phrases/PhraseBrowser';
import { PhraseLanguagePicker } from '../components/phrases/PhraseLanguagePicker';
import { PhraseContext } from '../context/PhraseContext';
import { usePhraseLanguage } from '../hooks/usePhraseLanguage';
import { useShowCard } from '../hooks/useShowCard';
import { useSpeech } from '../hooks/useSpeech';

export function PhrasesScreen() {
  const { t } = useTranslation();
  const showCard = useShowCard();
  const { countryCode, languageCode, selectLanguage } = usePhraseLanguage();
  const { isVoiceMissing, toggleSpeech } = useSpeech(languageCode, countryCode);

  const phraseContext = useMemo(() => {
    function showPhrase(phraseId) {
      Keyboard.dismiss();
      showCard({ kind: 'phrase', phraseId, countryCode }, languageCode);
    }
    return { languageCode, isVoiceMissing, toggleSpeech, showPhrase };
  }, [countryCode, isVoiceMissing, languageCode, showCard, toggleSpeech]);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader isTab title={t('tabs.Phrases')}>
          <PhraseLanguagePicker
            countryCode={countryCode}
            languageCode={languageCode}
            onSelect={selectLanguage}
          />
          <EmergencyButton />
        </ScreenHeader>
      }
    >
      <PhraseContext value={phraseContext}>
        <PhraseBrowser />
      </PhraseContext>
    </Screen>
  );
}
