import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes, spacing } from '../../styles/tokens';
import { DayCell, MAX_CELL_SCALE } from './DayCell';

// Seven cells fill a 390 pt screen exactly.
const CELL_WIDTH = 46;
const CELL_MARGIN = 3;
const STRIP_PADDING = spacing.lg - CELL_MARGIN;

const clampNumber = (value, min, max) => Math.max(Math.min(value, max), min);

/** The row of days above the timeline. It keeps the cell at `selectedIndex` near its centre. */
export function DayStrip({ sections, selectedIndex, today, onSelect }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const shouldReduceMotion = useReducedMotion();
  const listRef = useRef(null);

  const cellWidth = CELL_WIDTH * clampNumber(fontScale, 1, MAX_CELL_SCALE);
  const stride = cellWidth + 2 * CELL_MARGIN;
  const innerWidth = Math.min(width, sizes.maxContentWidth) - 2 * STRIP_PADDING;
  const visibleCount = Math.floor(innerWidth / stride);
  const firstIndex = clampNumber(
    selectedIndex - Math.floor(visibleCount / 2),
    0,
    sections.length - visibleCount,
  );
  const [initialFirstIndex] = useState(firstIndex);
  const scrolledIndexRef = useRef(firstIndex);

  useEffect(() => {
    if (firstIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = firstIndex;
    listRef.current.scrollToIndex({ index: firstIndex, animated: !shouldReduceMotion });
  }, [firstIndex, shouldReduceMotion]);

  // FlatList draws cells of a known width in one pass, where FlashList measures them in several.
  return (
    <View role="radiogroup" aria-label={t('booklet.dayStrip')} style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={sections}
        initialScrollIndex={initialFirstIndex}
        initialNumToRender={visibleCount + 1}
        windowSize={5}
        getItemLayout={(data, index) => ({ index, length: stride, offset: stride * index })}
        keyExtractor={(section) => String(section.date)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: section, index }) => (
          <View style={styles.cell}>
            <DayCell
              section={section}
              index={index}
              width={cellWidth}
              isSelected={index === selectedIndex}
              isToday={section.date === today}
              onSelect={onSelect}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.sm },
  content: { paddingHorizontal: STRIP_PADDING },
  cell: { paddingHorizontal: CELL_MARGIN },
});
