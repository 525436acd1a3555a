import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Tag } from '../common/Tag';

/** Explains how to install a voice for `languageCode` on this platform. */
export function MissingVoiceDialog({ languageCode, onDismiss }) {
  const { t, i18n } = useTranslation();
  const language = getInterfaceName(getLanguage(languageCode), i18n.language);
  const steps = [
    Platform.OS === 'android' ? t('speech.steps.openAndroid') : t('speech.steps.openIos'),
    t('speech.steps.download', { language }),
    t('speech.steps.test'),
  ];

  return (
    <Dialog
      icon="volume-mute"
      iconColor={colors.info}
      title={t('speech.missingVoice', { language })}
      actions={[<Button key="close" label={t('common.close')} onPress={onDismiss} />]}
      onDismiss={onDismiss}
    >
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Tag label={String(index + 1)} color={colors.info} />
            <AppText variant="small" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  steps: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.bar,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stepText: { flex: 1 },
});
