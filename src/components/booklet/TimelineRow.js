import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const TIME_WIDTH = 42;
const MAX_TIME_SCALE = 1.4;
const MARKER_HEIGHT = 66;
const DOT_SIZE = 10;

/** Puts `children` beside the timeline's rail, with `time` and a dot in `color`. */
export function TimelineRow({ time, color, markerHeight = MARKER_HEIGHT, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View>
        <View style={styles.rail} />
        <View style={[styles.marker, { height: markerHeight }]}>
          <AppText
            variant="smallStrong"
            align="right"
            maxFontSizeMultiplier={MAX_TIME_SCALE}
            style={{ minWidth: TIME_WIDTH * Math.min(fontScale, MAX_TIME_SCALE) }}
          >
            {time}
          </AppText>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.input,
  },
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  content: { flex: 1, paddingBottom: spacing.sm },
});
