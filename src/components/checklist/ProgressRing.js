import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const SIZE = 54;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring filled to `percentage`, which grows with the text inside it. */
export function ProgressRing({ percentage }) {
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE_PROPS} stroke={colors.strongBorder} />
          {percentage > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={percentage === 100 ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      <AppText variant="captionStrong" languageCode="en" maxFontSizeMultiplier={1.3}>
        {`${percentage}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE,
    minHeight: SIZE,
    aspectRatio: 1,
    padding: STROKE_WIDTH + spacing.xs,
  },
});
