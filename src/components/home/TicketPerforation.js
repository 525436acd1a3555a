import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, getOutline, spacing } from '../../styles/tokens';
import { DashedLine } from '../common/DashedLine';

const NOTCH_RADIUS = 11;

function Notch({ centerX }) {
  return (
    <Svg width={NOTCH_RADIUS} height={NOTCH_RADIUS * 2}>
      <Circle
        cx={centerX}
        cy={NOTCH_RADIUS}
        r={NOTCH_RADIUS - 0.5}
        fill={colors.screen}
        stroke={getOutline(colors.accent)}
      />
    </Svg>
  );
}

/** The dashed line across the ticket, with a notch cut out of each edge. It takes no height. */
export function TicketPerforation() {
  return (
    <View aria-hidden style={styles.row}>
      <Notch centerX={0} />
      <DashedLine color={colors.strongBorder} dashLength={4} />
      <Notch centerX={NOTCH_RADIUS} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -NOTCH_RADIUS,
  },
});
