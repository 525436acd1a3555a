import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A tab's header has a large title; a stacked screen's has a back button. `children` are actions. */
export function ScreenHeader({ title, isTab = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      <View style={styles.titleGroup}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            backgroundColor="transparent"
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'header'}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  tabHeader: { paddingLeft: spacing.lg },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
});
