import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** Fills a screen or list that has nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, iconColor, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={iconColor} size={80} />
      <AppText role="heading" variant="header" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color={colors.supportingText} align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
});
