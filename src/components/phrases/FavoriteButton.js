import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePreferenceStore } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

export function FavoriteButton({ phrase }) {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const isFavorite = usePreferenceStore((state) => state.favoritePhraseIds.includes(phrase.id));
  const toggleFavorite = usePreferenceStore((state) =>
    isFavorite ? state.removeFavoritePhrase : state.addFavoritePhrase,
  );

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      icon={isFavorite ? 'star' : 'star-outline'}
      label={t('phrases.favorite', { phrase: phrase.ja })}
      color={isFavorite ? colors.highlight : colors.placeholder}
      backgroundColor="transparent"
      onPress={() => runAction(() => toggleFavorite(phrase.id))}
    />
  );
}
