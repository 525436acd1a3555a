import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/tokens';

const MIN_FIELD_WIDTH = 150;

/** Sets fields side by side, and stacks them on a narrow screen or at a large text size. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) =>
          field && (
            <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
