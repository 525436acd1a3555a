import { StyleSheet, ScrollView, View } from 'react-native';

import { getScrollHint } from '../../domain/cards/commonText';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CardBlock } from './CardBlock';

const UNDIVIDED_BLOCK_TYPES = ['alert', 'request'];

function hasDividerAbove(blocks, index) {
  return (
    index > 0 &&
    [blocks[index - 1], blocks[index]].every(({ type }) => !UNDIVIDED_BLOCK_TYPES.includes(type))
  );
}

/** Draws a whole card, with a cue in the card's language while more of it lies below. */
export function CardView({ card, heroArea, isGlossVisible, isTurned, isCentered, children }) {
  const { hasContentBelow, scrollToNextPage, scrollViewProps } = useScrollOverflow();

  return (
    <View testID="card" style={[styles.container, isTurned && styles.turned]}>
      <ScrollView
        {...scrollViewProps}
        persistentScrollbar
        tabIndex={0}
        indicatorStyle="black"
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        {card.blocks.map((block, index) => (
          <CardBlock
            key={index}
            block={block}
            heroArea={heroArea}
            hasDivider={hasDividerAbove(card.blocks, index)}
            isGlossVisible={isGlossVisible}
          />
        ))}
        {children}
      </ScrollView>
      {hasContentBelow && (
        <Touchable style={styles.scrollCue} onPress={scrollToNextPage}>
          <Icon name="arrow-down" size={18} color={cardColors.background} />
          <AppText
            variant="strong"
            color={cardColors.background}
            languageCode={card.languageCode}
            maxFontSizeMultiplier={1.5}
          >
            {getScrollHint(card.languageCode)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  turned: { transform: [{ rotate: '180deg' }] },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  centered: { flexGrow: 1, justifyContent: 'center' },
  scrollCue: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: cardColors.label,
  },
});
