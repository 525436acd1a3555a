import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `showCard(cardRef, languageCode)`, which opens Show Mode. `languageCode` is optional. */
export function useShowCard() {
  const navigation = useNavigation();
  return useCallback(
    (cardRef, languageCode) => navigation.navigate('ShowMode', { cardRef, languageCode }),
    [navigation],
  );
}
