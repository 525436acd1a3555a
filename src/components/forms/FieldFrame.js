import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

/** The label above a control, and its error, warning and hint below. A warning never blocks saving. */
export function FieldFrame({ ref, label, detail, errorMessage, warningMessage, hint, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {Boolean(label) && (
        <View style={[styles.caption, styles.labelRow]}>
          <AppText variant="caption" color={colors.supportingText} style={styles.label}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="captionStrong" color={colors.accent}>
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
      {Boolean(errorMessage) && <Notice isInline tone="danger" message={errorMessage} />}
      {Boolean(warningMessage) && <Notice isInline tone="warning" message={warningMessage} />}
      {Boolean(hint) && (
        <AppText variant="caption" color={colors.placeholder} style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  caption: { paddingHorizontal: 2 },
  labelRow: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
});
