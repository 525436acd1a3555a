import { useTranslation } from 'react-i18next';

import { usePhraseContext } from '../../context/PhraseContext';
import { useIsSpeaking } from '../../hooks/useSpeech';
import { colors, getTint } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

const IDLE = { icon: 'volume-high', color: colors.accent, backgroundColor: getTint(colors.accent) };
const SPEAKING = { icon: 'stop', color: colors.onAccent, backgroundColor: colors.accent };
const DISABLED = { icon: 'volume-mute', color: colors.placeholder, backgroundColor: colors.input };

/** `utteranceId` tells apart the buttons of a reply that several questions share. */
export function SpeakerButton({ phrase, utteranceId = phrase.id }) {
  const { t } = useTranslation();
  const { languageCode, isVoiceMissing, toggleSpeech } = usePhraseContext();
  const isSpeaking = useIsSpeaking(utteranceId);
  const enabledAppearance = isSpeaking ? SPEAKING : IDLE;

  return (
    <IconButton
      {...(isVoiceMissing ? DISABLED : enabledAppearance)}
      label={isSpeaking ? t('phrases.stop') : t('phrases.speak', { phrase: phrase.ja })}
      disabled={isVoiceMissing}
      onPress={() => toggleSpeech(utteranceId, phrase.translations[languageCode].text)}
    />
  );
}
