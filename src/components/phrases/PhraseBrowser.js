import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCENES } from '../../data/phrases';
import { spacing } from '../../styles/tokens';
import { SearchBox } from '../forms/SearchBox';
import { PhraseList } from './PhraseList';
import { SceneChips } from './SceneChips';

const PhraseSearchBox = memo(function PhraseSearchBox({ onChangeText }) {
  const { t } = useTranslation();

  return (
    <View style={styles.search}>
      <SearchBox
        label={t('phrases.search')}
        placeholder={t('phrases.searchPlaceholder')}
        onChangeText={onChangeText}
      />
    </View>
  );
});

/** The search box, the scene chips and the list that they select. */
export function PhraseBrowser() {
  const [scene, setScene] = useState(SCENES[0]);
  const [typedQuery, setTypedQuery] = useState('');
  // The next keystroke interrupts the rendering of the previous one's results.
  const query = useDeferredValue(typedQuery.trim());
  // The search box is uncontrolled, so a new key empties it.
  const [searchBoxKey, setSearchBoxKey] = useState(0);

  const clearSearch = useCallback(() => {
    setTypedQuery('');
    setSearchBoxKey((key) => key + 1);
  }, []);

  return (
    <>
      <PhraseSearchBox key={searchBoxKey} onChangeText={setTypedQuery} />
      <SceneChips isHidden={query !== ''} selectedScene={scene} onSelect={setScene} />
      <PhraseList scene={scene} query={query} onClearSearch={clearSearch} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
