import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDefaultLanguageCode } from '../../data/languages';
import { getSampleSentence } from '../../domain/speech/getSampleSentence';
import { useCurrentCountryCode } from '../../hooks/useCurrentCountryCode';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useIsSpeaking, useSpeech } from '../../hooks/useSpeech';
import { usePreferenceStore } from '../../hooks/useStores';
import { sizes, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { MissingVoiceHint } from '../speech/MissingVoiceHint';

const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5];
const SAMPLE_UTTERANCE_ID = 'speechRateSample';

/** Sets the speech rate, and plays a sample in the language of today's country. */
export function SpeechRateRow() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const runAction = useGuardedAction();
  const selectedRate = usePreferenceStore((state) => state.settings.speechRate);
  const saveSetting = usePreferenceStore((state) => state.saveSetting);
  const countryCode = useCurrentCountryCode();
  const languageCode = getDefaultLanguageCode(countryCode);
  const { isVoiceMissing, toggleSpeech } = useSpeech(languageCode, countryCode);
  const isSpeaking = useIsSpeaking(SAMPLE_UTTERANCE_ID);

  return (
    <View>
      <ListRow
        icon="volume-high"
        title={t('settings.speechRate')}
        subtitle={t('settings.speechRateHint')}
      />
      <View style={styles.controls}>
        <View role="radiogroup" aria-label={t('settings.speechRate')} style={styles.rates}>
          {SPEECH_RATES.map((rate) => (
            <Chip
              key={rate}
              label={String(rate)}
              isSelected={rate === selectedRate}
              style={[styles.rate, { minWidth: sizes.touchTarget * fontScale }]}
              onPress={() => runAction(() => saveSetting('speechRate', rate))}
            />
          ))}
        </View>
        <Button
          isCompact
          variant="tonal"
          icon={isSpeaking ? 'stop' : 'play'}
          label={isSpeaking ? t('settings.stopSample') : t('settings.playSample')}
          disabled={isVoiceMissing}
          onPress={() => toggleSpeech(SAMPLE_UTTERANCE_ID, getSampleSentence(languageCode))}
        />
        {isVoiceMissing && <MissingVoiceHint languageCode={languageCode} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.lg },
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rate: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
