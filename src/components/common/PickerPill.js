import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A header control that shows the current choice, `valueText`, of the setting named by `label`. */
export function PickerPill({ label, valueText, leading, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${valueText}`} style={styles.pill} onPress={onPress}>
      {leading}
      <AppText variant="small" style={styles.text}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" size={16} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  text: { flexShrink: 1 },
});
