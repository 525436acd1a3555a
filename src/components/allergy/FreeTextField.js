import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFoodName } from '../../domain/allergy/foodNames';
import { findMentionedAllergens, removeAllergenName } from '../../domain/allergy/searchAllergens';
import { hasJapaneseScript } from '../../domain/cards/readability';
import { usePickedItems } from '../../hooks/usePickedItems';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { TextField } from '../forms/TextField';

function ItemSuggestions() {
  const { t, i18n } = useTranslation();
  const { setValue } = useFormContext();
  const { itemIds, toggleItem } = usePickedItems();
  const freeText = useWatch({ name: 'freeText' });
  const suggestions = findMentionedAllergens(freeText).filter(({ id }) => !itemIds.includes(id));
  if (suggestions.length === 0) return null;

  function acceptSuggestion(itemId) {
    toggleItem(itemId);
    setValue('freeText', removeAllergenName(freeText, itemId), { shouldDirty: true });
  }

  return (
    <Panel style={styles.panel}>
      <Notice isInline icon="language" message={t('allergy.suggestionHint')} />
      <View style={styles.suggestions}>
        {suggestions.map((allergen) => (
          <Button
            key={allergen.id}
            isCompact
            variant="tonal"
            icon="add"
            label={t('allergy.addSuggestion', { itemName: getFoodName(allergen, i18n.language) })}
            style={styles.suggestion}
            onPress={() => acceptSuggestion(allergen.id)}
          />
        ))}
      </View>
    </Panel>
  );
}

/** The form's `freeText`. It offers any bundled item that the text names, since those are translated. */
export function FreeTextField() {
  const { t } = useTranslation();
  const { clearErrors, getFieldState } = useFormContext();
  const severity = useWatch({ name: 'severity' });

  // Free text satisfies the requirement that is reported on `items`.
  function clearItemsError() {
    if (getFieldState('items').invalid) clearErrors('items');
  }

  return (
    <>
      <TextField
        name="freeText"
        label={t('allergy.freeText')}
        placeholder={t('allergy.freeTextPlaceholder')}
        hint={
          severity
            ? t('allergy.freeTextHint', { severity: t(`allergy.severities.${severity}`) })
            : t('allergy.freeTextUntranslatedHint')
        }
        multiline
        getWarning={(text) => hasJapaneseScript(text) && t('allergy.freeTextWarning')}
        onChangeText={clearItemsError}
      />
      <ItemSuggestions />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { maxWidth: '100%' },
});
