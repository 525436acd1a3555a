import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MANDATORY_ALLERGEN_IDS } from '../../data/allergens';
import { useFormField } from '../../hooks/useFormField';
import { usePickedItems } from '../../hooks/usePickedItems';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { FieldFrame } from '../forms/FieldFrame';
import { AllergenChips } from './AllergenChips';
import { AllergenSheet } from './AllergenSheet';

/** The form's `items`: the mandatory allergens and any other picked item, with the rest in a sheet. */
export function AllergenField() {
  const { t } = useTranslation();
  const label = t('allergy.items');
  const { errorMessage, frameRef } = useFormField({ name: 'items', label });
  const selection = usePickedItems();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={errorMessage}>
      <AllergenChips
        label={label}
        itemIds={[...new Set([...MANDATORY_ALLERGEN_IDS, ...selection.itemIds])]}
        selection={selection}
      />
      <Button
        isCompact
        variant="tonal"
        icon="search"
        label={t('allergy.browseItems')}
        style={styles.browseButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AllergenSheet selection={selection} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  browseButton: { marginTop: spacing.xs },
});
