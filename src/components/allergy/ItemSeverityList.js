import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFood } from '../../data/allergens';
import { getFoodName } from '../../domain/allergy/foodNames';
import { SEVERITIES } from '../../domain/schemas/dietProfileSchema';
import { usePickedItems } from '../../hooks/usePickedItems';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ListGroup } from '../common/ListGroup';
import { FieldFrame } from '../forms/FieldFrame';
import { SEVERITY_STYLES } from './severityStyles';

const ItemSeverityRow = memo(function ItemSeverityRowView({ itemId, itemSeverity, onChange }) {
  const { t, i18n } = useTranslation();
  const food = getFood(itemId);
  const itemName = getFoodName(food, i18n.language);

  function renderOption(severity) {
    const label = t(`allergy.severities.${severity}`);
    return (
      <Chip
        key={severity}
        label={label}
        aria-label={t('allergy.itemSeverity', { itemName, severity: label })}
        isSelected={severity === itemSeverity}
        selectedColor={SEVERITY_STYLES[severity].selectedColor}
        style={styles.option}
        onPress={() => onChange(itemId, severity)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.name}>
        {itemName}
      </AppText>
      {food.isNeverSevere ? (
        <AppText variant="caption" color={colors.supportingText}>
          {t('allergy.neverSevere')}
        </AppText>
      ) : (
        <View role="radiogroup" aria-label={itemName} style={styles.options}>
          {SEVERITIES.map(renderOption)}
        </View>
      )}
    </View>
  );
});

/** Lists the picked items, each with the severity that it has on the card. */
export function ItemSeverityList() {
  const { t } = useTranslation();
  const { itemIds, getSeverity, setItemSeverity } = usePickedItems();
  if (itemIds.length === 0) return null;

  return (
    <FieldFrame label={t('allergy.itemSeverities')}>
      <ListGroup>
        {itemIds.map((itemId) => (
          <ItemSeverityRow
            key={itemId}
            itemId={itemId}
            itemSeverity={getSeverity(itemId)}
            onChange={setItemSeverity}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  option: { paddingHorizontal: spacing.md },
});
