import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function AppVersion() {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <AppText variant="smallStrong" color={colors.accent}>
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color={colors.supportingText}>
        {t('settings.version', { version: appConfig.expo.version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: 'auto', paddingTop: spacing.md },
});
