import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFood } from '../../data/allergens';
import { getFoodName } from '../../domain/allergy/foodNames';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { SEVERITY_STYLES } from './severityStyles';

const AllergenChip = memo(function AllergenChipView({ itemId, isPicked, severity, onToggle }) {
  const { i18n } = useTranslation();

  return (
    <Chip
      role="checkbox"
      label={getFoodName(getFood(itemId), i18n.language)}
      icon={isPicked ? 'checkmark' : 'add'}
      isSelected={isPicked}
      selectedColor={SEVERITY_STYLES[severity]?.selectedColor}
      style={styles.chip}
      onPress={() => onToggle(itemId)}
    />
  );
});

/** A checkbox for each of `itemIds`. `selection` is from `usePickedItems`. */
export function AllergenChips({ label, itemIds, selection }) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {itemIds.map((itemId) => (
        <AllergenChip
          key={itemId}
          itemId={itemId}
          isPicked={selection.itemIds.includes(itemId)}
          severity={selection.getSeverity(itemId)}
          onToggle={selection.toggleItem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { paddingLeft: spacing.md },
});
