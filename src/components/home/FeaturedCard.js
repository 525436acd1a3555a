import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { CARD_ICONS } from '../cards/cardIcons';
import { CardTags } from '../cards/CardTags';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

/** The large ivory button for the card that is needed now. */
export function FeaturedCard({ card, label, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <Touchable style={styles.card} onPress={onPress}>
      {!isNarrow && (
        <IconTile
          icon={CARD_ICONS[card.ref.kind]}
          color={card.isSevere ? cardColors.severe : cardColors.label}
        />
      )}
      <View style={styles.text}>
        <View style={styles.labels}>
          <AppText
            variant="strong"
            fontSize={18}
            color={cardColors.text}
            numberOfLines={3}
            style={styles.label}
          >
            {label}
          </AppText>
          <CardTags card={card} />
        </View>
        <AppText
          variant="small"
          color={cardColors.supportingText}
          languageCode={card.title.languageCode}
          numberOfLines={2}
        >
          {card.title.text ?? t('cards.untitled')}
        </AppText>
      </View>
      <View style={styles.pill}>
        <Icon name="expand" size={16} color={cardColors.background} />
        {!isNarrow && (
          <AppText variant="smallStrong" color={cardColors.background}>
            {t('home.show')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: cardColors.background,
  },
  text: { flexGrow: 1, flexBasis: '40%' },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: cardColors.text,
  },
});
