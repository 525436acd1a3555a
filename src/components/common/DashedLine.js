import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

const THICKNESS = 1.5;

/** Fills the free width of a row. It is SVG because iOS cannot dash a single border of a View. */
export function DashedLine({ color, dashLength }) {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={color}
          strokeWidth={THICKNESS}
          strokeDasharray={[dashLength, 3]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
