import { StyleSheet } from 'react-native';

import { colors, getOutline, radii } from '../../styles/tokens';
import { Button } from '../common/Button';

export function AddRowButton({ label, onPress }) {
  return (
    <Button
      isCompact
      variant="plain"
      icon="add"
      label={label}
      style={styles.outline}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingVertical: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: getOutline(colors.accent),
    borderRadius: radii.input,
  },
});
