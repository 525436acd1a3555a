import { useTranslation } from 'react-i18next';

import { cardColors } from '../../styles/tokens';
import { Tag } from '../common/Tag';

const WARNING_COLORS = { color: cardColors.warning, backgroundColor: cardColors.warningBackground };

/** The chips that mark a card as life-threatening, incomplete or unreadable. */
export function CardTags({ card }) {
  const { t } = useTranslation();
  const missingCount = card.missingFields.length;

  return (
    <>
      {card.isSevere && (
        <Tag
          label={t('cards.severe')}
          color={cardColors.onSevere}
          backgroundColor={cardColors.severe}
        />
      )}
      {missingCount > 0 && (
        <Tag
          icon="alert-circle"
          label={t('cards.missingCount', { count: missingCount })}
          {...WARNING_COLORS}
        />
      )}
      {card.unreadableFields.length > 0 && (
        <Tag icon="warning" label={t('cards.unreadable')} {...WARNING_COLORS} />
      )}
    </>
  );
}
