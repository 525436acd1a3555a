import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';

/** The rounded dark surface that groups content. */
export function Panel({ style, ...viewProps }) {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
});
