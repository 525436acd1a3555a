import { useTranslation } from 'react-i18next';

import { useShowCard } from '../../hooks/useShowCard';
import { describeDietProfile } from '../allergy/describeDietProfile';
import { CardTile } from '../cards/CardTile';

const TOPIC_ICONS = {
  police: 'shield',
  ambulance: 'medkit',
  allergicReaction: 'warning',
  passportLost: 'help-circle',
  passportStolen: 'alert-circle',
};

/** Titles `card` with its first sentence in the interface `language`, to be picked in a hurry. */
function retitleCard(card, language) {
  return { ...card, title: card.blocks[0].lines.find((line) => line.languageCode === language) };
}

export function HelpCardTiles({ cards }) {
  const { t, i18n } = useTranslation();
  const showCard = useShowCard();

  return cards.map((card) => (
    <CardTile
      key={card.id}
      card={retitleCard(card, i18n.language)}
      icon={TOPIC_ICONS[card.ref.topic]}
      label={t(`helpCards.topics.${card.ref.topic}`)}
      description={card.row && describeDietProfile(card.row, i18n).title}
      onPress={() => showCard(card.ref)}
    />
  ));
}
