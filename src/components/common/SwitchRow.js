import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../styles/tokens';
import { ListRow } from './ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.supportingText,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
});
