import { StyleSheet, ScrollView, View } from 'react-native';

import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { useShowModeLayout } from '../../hooks/useShowModeLayout';
import { spacing } from '../../styles/tokens';
import { chooseBlockSizes } from './blockSizes';
import { CardBlock } from './CardBlock';
import { SCROLL_CUE_HEIGHT, ScrollCue } from './ScrollCue';

const UNDIVIDED_BLOCK_TYPES = ['alert', 'request'];

function hasDividerAbove(blocks, index) {
  return (
    index > 0 &&
    [blocks[index - 1], blocks[index]].every(({ type }) => !UNDIVIDED_BLOCK_TYPES.includes(type))
  );
}

/** Draws a whole card and then `children`, with a cue while more of them lies below. */
export function CardView({ card, isGlossVisible, isTurned, isCentered, children }) {
  const { cardArea, isLandscape } = useShowModeLayout();
  const { hasContentBelow, reachedRowCount, setRowHeight, scrollToNextPage, scrollViewProps } =
    useScrollOverflow(SCROLL_CUE_HEIGHT);

  return (
    <View
      testID="card"
      style={[styles.container, isLandscape && styles.landscape, isTurned && styles.turned]}
    >
      <ScrollView
        {...scrollViewProps}
        persistentScrollbar
        tabIndex={0}
        indicatorStyle="black"
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        {card.blocks.map((block, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => setRowHeight(index, nativeEvent.layout.height)}
          >
            <CardBlock
              block={block}
              sizes={chooseBlockSizes(block, card, cardArea)}
              hasDivider={hasDividerAbove(card.blocks, index)}
              isGlossVisible={isGlossVisible}
            />
          </View>
        ))}
        {children}
      </ScrollView>
      {hasContentBelow && (
        <ScrollCue
          languageCode={card.languageCode}
          blocksBelow={card.blocks.slice(reachedRowCount)}
          onPress={scrollToNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscape: { marginVertical: spacing.xs },
  turned: { transform: [{ rotate: '180deg' }] },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
