import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

const MAX_WIDTH = 400;

/** A centred dialog, open while mounted. `actions` is an array of buttons, the main one last. */
export function Dialog({ icon, iconColor, title, message, actions, onDismiss, children }) {
  return (
    <Overlay
      placement="center"
      maxWidth={MAX_WIDTH}
      surfaceStyle={styles.surface}
      onDismiss={onDismiss}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} color={iconColor} size={56} />}
          <AppText role="heading" variant="header" fontSize={18} align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="small" color={colors.supportingText} align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
        <View style={styles.actions}>
          {Children.map(actions, (action) => action && <View style={styles.action}>{action}</View>)}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xxl },
  heading: { alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  // With maxWidth in place of flexShrink, Yoga can leave a lone button at its minWidth.
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
