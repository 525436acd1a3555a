import { StyleSheet, View } from 'react-native';

/**
 * Hides `children` from screen readers while an overlay covers them. Paper's modal sets only
 * `accessibilityViewIsModal`, which Android lacks and iOS applies to the modal's siblings.
 */
export function OverlayLayer({ isCovered, children }) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
