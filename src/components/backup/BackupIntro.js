import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

export function BackupIntro() {
  const { t } = useTranslation();

  return (
    <View style={styles.intro}>
      <View style={styles.illustration}>
        <IconTile icon="phone-portrait-outline" color={colors.supportingText} size={48} />
        <Icon name="arrow-forward" color={colors.accent} />
        <IconTile icon="document-text" size={64} />
        <Icon name="arrow-forward" color={colors.accent} />
        <IconTile icon="phone-portrait-outline" color={colors.text} size={48} />
      </View>
      <AppText variant="small" color={colors.supportingText} align="center">
        {t('backup.intro')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
