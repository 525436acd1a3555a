import { StyleSheet, View } from 'react-native';

import { colors, getTint } from '../../styles/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, color = colors.accent, size = 40 }) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: getTint(color) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
