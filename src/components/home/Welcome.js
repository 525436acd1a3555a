import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CardFan } from './CardFan';
import { CreateTripButton } from './CreateTripButton';

/** Home with no active trip. `children` go under the main button. */
export function Welcome({ children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <CardFan />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} align="center">
        {t('home.welcome.title')}
      </AppText>
      <AppText fontSize={15} color={colors.supportingText} align="center" style={styles.message}>
        {t('home.welcome.message')}
      </AppText>
      <View style={styles.action}>
        <CreateTripButton />
        {children}
      </View>
      <View style={styles.footnote}>
        <Icon name="cloud-offline-outline" size={17} />
        <AppText variant="caption" color={colors.supportingText} style={styles.footnoteText}>
          {t('home.welcome.offline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  message: { alignSelf: 'center', maxWidth: 325 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.sm },
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 },
});
