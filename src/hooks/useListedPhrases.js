import { useEffect, useMemo } from 'react';

import { getPhrase, listScenePhrases } from '../data/phrases';
import { getPhraseIndex } from '../domain/phrases/phraseIndex';
import { searchPhrases } from '../domain/phrases/searchPhrases';
import { usePreferenceStore } from './useStores';

export const FAVORITES_SCENE = 'favorites';

const INDEX_BUILD_DELAY_MS = 400;

/** Returns the results of `query` in every scene, or the phrases of `scene` if `query` is empty. */
export function useListedPhrases({ scene, query, languageCode }) {
  // Null in other scenes, so that starring a phrase there does not rebuild the list.
  const favoritePhraseIds = usePreferenceStore((state) =>
    scene === FAVORITES_SCENE ? state.favoritePhraseIds : null,
  );

  // The index takes about a frame to build, which neither the first paint nor a keystroke should pay.
  useEffect(() => {
    const timeoutId = setTimeout(() => getPhraseIndex(languageCode), INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [languageCode]);

  return useMemo(() => {
    if (query !== '') return searchPhrases(query, languageCode);
    // A backup from another version can name a phrase that this one lacks.
    return favoritePhraseIds?.map(getPhrase).filter(Boolean) ?? listScenePhrases(scene);
  }, [favoritePhraseIds, languageCode, query, scene]);
}
