import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const MARKER_SIZE = 28;

/** One numbered step of a guide, joined to the next by a line unless `isLast`. */
export function GuideStep({ number, title, message, isLast = false, children }) {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          <AppText variant="smallStrong" color={colors.onAccent} maxFontSizeMultiplier={1.2}>
            {number}
          </AppText>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="header" fontSize={18}>
          {title}
        </AppText>
        <AppText variant="small" color={colors.supportingText}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.strongBorder },
  content: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
});
