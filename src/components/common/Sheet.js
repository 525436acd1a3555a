import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/** A bottom sheet, open while mounted. `children` scroll between the fixed `toolbar` and `footer`. */
export function Sheet({ title, toolbar, footer, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      placement="bottom"
      maxWidth={sizes.maxContentWidth}
      surfaceStyle={styles.surface}
      onDismiss={onDismiss}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={[styles.section, styles.header]}>
          <AppText role="heading" variant="header" fontSize={18} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            backgroundColor={colors.input}
            onPress={onDismiss}
          />
        </View>
        {toolbar && <View style={styles.section}>{toolbar}</View>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  sheet: { flexShrink: 1, gap: spacing.md, paddingTop: spacing.lg },
  section: { paddingHorizontal: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  footer: { gap: spacing.sm },
});
