import { StyleSheet } from 'react-native';

import { useOpenEditor } from '../../hooks/useOpenEditor';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The marked target on a card that opens the editor of an empty or unreadable field. */
export function FieldLink({ label, fieldRef }) {
  const openEditor = useOpenEditor();

  return (
    <Touchable aria-label={label} style={styles.link} onPress={() => openEditor(fieldRef)}>
      <Icon name="alert-circle" color={cardColors.warning} />
      <AppText variant="smallStrong" color={cardColors.warning} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={cardColors.warning} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: cardColors.warning,
    borderRadius: radii.tile,
    backgroundColor: cardColors.warningBackground,
  },
  label: { flex: 1 },
});
