import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `showCard(cardRef, languageCode)`, which opens Show Mode. `languageCode` is optional. */
export function useShowCard() {
  const navigation = useNavigation();
  return useCallback(
    (cardRef, languageCode) => {
      // The first press of a double tap takes the focus away, so the second opens nothing.
      if (navigation.isFocused()) navigation.push('ShowMode', { cardRef, languageCode });
    },
    [navigation],
  );
}
