import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

/** The label above a control, and its error, warning and hint below. A warning never blocks saving. */
export function FieldFrame({ ref, label, errorMessage, warningMessage, hint, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <AppText variant="caption" color={colors.supportingText} style={styles.caption}>
        {label}
      </AppText>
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
});
