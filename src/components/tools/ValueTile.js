import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Lays out three ValueTiles, equally wide until large text needs more. */
export function ValueTileRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

/** A `value` under its `label`. With `onPress` it is a button. */
export function ValueTile({ label, value, valueVariant = 'header', onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label} ${value}`}
      style={styles.tile}
      onPress={onPress}
    >
      <AppText variant="caption" color={colors.supportingText} align="center" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={valueVariant}>{value}</AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.bar,
  },
  label: { minWidth: 68 },
});
