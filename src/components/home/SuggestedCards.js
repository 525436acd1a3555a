import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findAirport, getAirportNames } from '../../data/airports';
import { buildTripCard } from '../../domain/cards/buildCards';
import { suggestCards } from '../../domain/trips/suggestCards';
import { useShowCard } from '../../hooks/useShowCard';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { describeDietProfile } from '../allergy/describeDietProfile';
import { CARD_ICONS } from '../cards/cardIcons';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionTitle } from '../common/SectionTitle';
import { Touchable } from '../common/Touchable';
import { FeaturedCard } from './FeaturedCard';

function buildSuggestedCards(trip, now) {
  return suggestCards(trip, now).map((ref) => buildTripCard(trip, ref));
}

/** Adds whose card it is to `label`, unless `card` is the traveller's own. */
function appendPerson(label, card, i18n) {
  if (card.type !== 'allergy' || card.row.personType === 'self') return label;
  return i18n.t('home.personCard', { label, person: describeDietProfile(card.row, i18n).title });
}

function getDestinationName({ ref, row }, language) {
  if (ref.kind === 'placeDestination') return row.name;
  const airport = ref.kind === 'airportDestination' && findAirport(row.fromIata);
  return airport ? getAirportNames(airport, language).name : null;
}

/** A destination goes by a name that the traveller can read, since its title is in the local script. */
function getFeaturedLabel(card, i18n) {
  const name = getDestinationName(card, i18n.language);
  if (name && name !== card.title.text) return name;
  return appendPerson(i18n.t(`cards.kinds.${card.ref.kind}`), card, i18n);
}

function CardShortcut({ card }) {
  const { t, i18n } = useTranslation();
  const showCard = useShowCard();
  const kindLabel = t(`home.cardLabels.${card.isSevere ? 'severeAllergy' : card.ref.kind}`);

  return (
    <Touchable style={styles.shortcut} onPress={() => showCard(card.ref)}>
      <Icon
        name={CARD_ICONS[card.ref.kind]}
        size={17}
        color={card.isSevere ? cardColors.severe : cardColors.label}
      />
      <AppText variant="smallStrong" color={cardColors.text} numberOfLines={2} style={styles.label}>
        {appendPerson(kindLabel, card, i18n)}
      </AppText>
    </Touchable>
  );
}

/** The card needed at the itinerary time `now`, and shortcuts to those that may be needed next. */
export function SuggestedCards({ trip, now, title }) {
  const { i18n } = useTranslation();
  const showCard = useShowCard();
  const [firstCard, ...otherCards] = useMemo(() => buildSuggestedCards(trip, now), [trip, now]);
  if (!firstCard) return null;

  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.cards}>
        <FeaturedCard
          card={firstCard}
          label={getFeaturedLabel(firstCard, i18n)}
          onPress={() => showCard(firstCard.ref)}
        />
        {otherCards.length > 0 && (
          <View style={styles.shortcuts}>
            {otherCards.map((card) => (
              <CardShortcut key={card.id} card={card} />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: cardColors.control,
  },
  label: { flexShrink: 1 },
});
