import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = colors.text,
  backgroundColor = colors.panel,
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
