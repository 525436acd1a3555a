import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CARD_FONT_SCALE } from '../../hooks/useShowModeLayout';
import { cardColors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CARD_ICONS } from './cardIcons';
import { CardTags } from './CardTags';

const MAX_LINE_COUNT = 2;

export function CardTile({ card, label, icon = CARD_ICONS[card.ref.kind], description, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * fontScale);
  const kindColor = card.isSevere ? cardColors.severe : cardColors.label;

  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <View style={styles.kind}>
            <Icon name={icon} size={17} color={kindColor} />
            <AppText
              variant="smallStrong"
              color={kindColor}
              maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
              style={styles.kindText}
            >
              {label ?? t(`cards.kinds.${card.ref.kind}`)}
            </AppText>
          </View>
          <CardTags card={card} />
        </View>
        <Icon name="expand" size={18} color={cardColors.supportingText} />
      </View>
      <AppText
        variant="header"
        fontSize={21}
        color={cardColors.text}
        languageCode={card.title.languageCode}
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
      >
        {card.title.text ?? t('cards.untitled')}
      </AppText>
      {Boolean(description) && (
        <AppText variant="caption" color={cardColors.supportingText} numberOfLines={maxLineCount}>
          {description}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: cardColors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  kind: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  kindText: { flexShrink: 1 },
});
