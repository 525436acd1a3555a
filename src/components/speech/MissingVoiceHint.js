import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { colors, getTint, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MissingVoiceDialog } from './MissingVoiceDialog';

/** Says why the speaker buttons are disabled, and opens the steps that install the voice. */
export function MissingVoiceHint({ languageCode }) {
  const { t, i18n } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const language = getInterfaceName(getLanguage(languageCode), i18n.language);

  return (
    <>
      <Touchable style={styles.hint} onPress={() => setIsDialogOpen(true)}>
        <Icon name="volume-mute" color={colors.info} />
        <View style={styles.text}>
          <AppText variant="captionStrong" color={colors.info}>
            {t('speech.missingVoice', { language })}
          </AppText>
          <AppText variant="caption" color={colors.info}>
            {t('speech.howToInstall')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.info} />
      </Touchable>
      {isDialogOpen && (
        <MissingVoiceDialog languageCode={languageCode} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: getTint(colors.info),
  },
  text: { flex: 1 },
});
