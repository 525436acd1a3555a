import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhraseContext } from '../../context/PhraseContext';
import { useListedPhrases } from '../../hooks/useListedPhrases';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PhraseListHeader } from './PhraseListHeader';
import { PhraseRow } from './PhraseRow';

// FlashList would otherwise scroll to follow a row that a keystroke moved down the ranking.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const DRAW_DISTANCE = 250;

const getPhraseId = (phrase) => phrase.id;
const getPhraseKind = (phrase) => phrase.kind;

function EmptyPhraseList({ isSearching, onClearSearch }) {
  const { t } = useTranslation();

  return isSearching ? (
    <EmptyState
      icon="search"
      title={t('phrases.noResults.title')}
      message={t('phrases.noResults.message')}
    >
      <Button variant="tonal" label={t('phrases.noResults.browse')} onPress={onClearSearch} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="star"
      title={t('phrases.noFavorites.title')}
      message={t('phrases.noFavorites.message')}
    />
  );
}

export const PhraseList = memo(function PhraseList({ scene, query, onClearSearch }) {
  const { languageCode } = usePhraseContext();
  const phrases = useListedPhrases({ scene, query, languageCode });
  const listRef = useRef(null);
  const [expandedIds, setExpandedIds] = useState([]);
  const isSearching = query !== '';
  // The first paint waits only for the rows on screen.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, scene]);

  const toggleExpanded = useCallback(
    (phraseId) =>
      setExpandedIds((ids) =>
        ids.includes(phraseId) ? ids.filter((id) => id !== phraseId) : [...ids, phraseId],
      ),
    [],
  );
  const renderPhrase = useCallback(
    ({ item }) => (
      <PhraseRow
        phrase={item}
        isExpanded={expandedIds.includes(item.id)}
        onToggleExpanded={toggleExpanded}
      />
    ),
    [expandedIds, toggleExpanded],
  );

  return (
    <FlashList
      ref={listRef}
      data={phrases}
      drawDistance={drawDistance}
      keyExtractor={getPhraseId}
      getItemType={getPhraseKind}
      renderItem={renderPhrase}
      ListHeaderComponent={
        phrases.length > 0 ? (
          <PhraseListHeader resultCount={isSearching ? phrases.length : null} />
        ) : null
      }
      ListEmptyComponent={
        <EmptyPhraseList isSearching={isSearching} onClearSearch={onClearSearch} />
      }
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
