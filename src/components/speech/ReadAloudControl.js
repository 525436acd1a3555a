import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCardSpeech } from '../../domain/speech/getCardSpeech';
import { useIsSpeaking, useSpeech } from '../../hooks/useSpeech';
import { useSnackbarStore } from '../../hooks/useStores';
import { ShowModeControl } from '../cards/ShowModeControl';
import { MissingVoiceDialog } from './MissingVoiceDialog';

function MissingVoiceControl({ languageCode, isIconOnly }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ShowModeControl
        icon="volume-mute-outline"
        label={t('speech.noVoice')}
        isIconOnly={isIconOnly}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MissingVoiceDialog languageCode={languageCode} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

export function ReadAloudControl({ card, isIconOnly }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const { isVoiceMissing, toggleSpeech } = useSpeech(card.languageCode, card.countryCode);
  const isSpeaking = useIsSpeaking(card.id);
  const { text, isPartial } = getCardSpeech(card);

  function handlePress() {
    toggleSpeech(card.id, text);
    // A listener would take a partly spoken allergy list for the whole list.
    if (isPartial && !isSpeaking) showSnackbar(t('speech.partial'), { icon: 'eye' });
  }

  if (isVoiceMissing)
    return <MissingVoiceControl languageCode={card.languageCode} isIconOnly={isIconOnly} />;

  return (
    <ShowModeControl
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t('speech.readAloud')}
      isIconOnly={isIconOnly}
      isOn={isSpeaking}
      disabled={text === ''}
      onPress={handlePress}
    />
  );
}
