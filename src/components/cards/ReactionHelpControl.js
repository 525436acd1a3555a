import { useTranslation } from 'react-i18next';

import { findBorderCrossing } from '../../domain/emergency/findBorderCrossing';
import { useShowCard } from '../../hooks/useShowCard';
import { useActiveTrip, useToday } from '../../hooks/useStores';
import { ShowModeControl } from './ShowModeControl';

/** Opens the card that asks for an ambulance for the person of a severe `allergyCard`. */
export function ReactionHelpControl({ allergyCard, isIconOnly }) {
  const { t } = useTranslation();
  const showCard = useShowCard();
  const trip = useActiveTrip();
  const today = useToday();
  const { ref, countryCode, languageCode } = allergyCard;
  const otherCountryCode = findBorderCrossing(trip, today)?.find((code) => code !== countryCode);
  const cardRef = {
    kind: 'help',
    topic: 'allergicReaction',
    countryCode,
    otherCountryCode,
    rowId: ref.rowId,
  };

  return (
    <ShowModeControl
      icon="medkit"
      label={t('showMode.reactionHelp')}
      isIconOnly={isIconOnly}
      onPress={() => showCard(cardRef, languageCode)}
    />
  );
}
