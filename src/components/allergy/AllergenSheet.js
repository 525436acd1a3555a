import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { searchAllergens } from '../../domain/allergy/searchAllergens';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { SearchBox } from '../forms/SearchBox';
import { AllergenChips } from './AllergenChips';

// Keeps the sheet tall, so that the search box does not move as the results narrow.
const MIN_RESULTS_HEIGHT_FRACTION = 0.7;

/** Every bundled food and diet, grouped and searchable. `selection` is from `usePickedItems`. */
export function AllergenSheet({ selection, onDismiss }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const results = searchAllergens(query);

  return (
    <Sheet
      title={t('allergy.items')}
      toolbar={
        <SearchBox
          label={t('allergy.search')}
          placeholder={t('allergy.searchPlaceholder')}
          onChangeText={setQuery}
        />
      }
      footer={
        <Button
          label={t('allergy.confirmItems', { count: selection.itemIds.length })}
          onPress={onDismiss}
        />
      }
      onDismiss={onDismiss}
    >
      <View style={[styles.results, { minHeight: height * MIN_RESULTS_HEIGHT_FRACTION }]}>
        {results.map(({ group, allergens }) => (
          <View key={group} style={styles.group}>
            <SectionTitle title={t(`allergy.groups.${group}`)} />
            <AllergenChips
              label={t(`allergy.groups.${group}`)}
              itemIds={allergens.map((allergen) => allergen.id)}
              selection={selection}
            />
          </View>
        ))}
        {results.length === 0 && (
          <View>
            <EmptyState
              icon="search"
              title={t('allergy.noMatchTitle')}
              message={t('allergy.noMatchMessage')}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.lg },
  group: { gap: spacing.md },
});
