import { useTranslation } from 'react-i18next';

import { useBorderCrossing } from '../../hooks/useBorderCrossing';
import { useShowCard } from '../../hooks/useShowCard';
import { ShowModeControl } from './ShowModeControl';

/** Opens the card that asks for an ambulance for the person of a severe `allergyCard`. */
export function ReactionHelpControl({ allergyCard, isIconOnly }) {
  const { t } = useTranslation();
  const showCard = useShowCard();
  const countryCodes = useBorderCrossing();
  const { ref, countryCode, languageCode } = allergyCard;
  const otherCountryCode = countryCodes?.find((code) => code !== countryCode);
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
