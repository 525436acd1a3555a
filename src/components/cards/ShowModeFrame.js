import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardColors, spacing } from '../../styles/tokens';

/** The ivory screen. Its two groups of controls are above and below `children`, or beside them. */
export function ShowModeFrame({ isLandscape, navigationControls, displayControls, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.screen,
        isLandscape && styles.landscapeScreen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {isFocused && <StatusBar style="dark" />}
      <View style={isLandscape ? styles.leftRail : styles.topBar}>{navigationControls}</View>
      {children}
      <View style={isLandscape ? styles.rightRail : styles.bottomBar}>{displayControls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cardColors.background },
  landscapeScreen: { flexDirection: 'row' },
  topBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  bottomBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
  leftRail: { gap: spacing.sm, paddingLeft: spacing.md, paddingVertical: spacing.md },
  rightRail: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
});
