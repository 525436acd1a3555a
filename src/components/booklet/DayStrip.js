import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../styles/tokens';
import { DayCell, MAX_CELL_SCALE } from './DayCell';

// Seven cells fill a 390 pt screen exactly.
const CELL_WIDTH = 46;
const CELL_MARGIN = 3;
const LEADING_CELL_COUNT = 3;

/** The row of days above the timeline. It keeps the cell at `selectedIndex` centred. */
export function DayStrip({ sections, initialIndex, selectedIndex, today, onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const shouldReduceMotion = useReducedMotion();
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const cellWidth = CELL_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CELL_SCALE);

  useEffect(() => {
    if (!isLoaded) return;
    listRef.current.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !shouldReduceMotion,
    });
  }, [isLoaded, selectedIndex, shouldReduceMotion]);

  return (
    <View role="radiogroup" aria-label={t('booklet.dayStrip')} style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={sections}
        initialScrollIndex={
          initialIndex > LEADING_CELL_COUNT ? initialIndex - LEADING_CELL_COUNT : undefined
        }
        keyExtractor={(section) => String(section.date)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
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
  content: { paddingHorizontal: spacing.lg - CELL_MARGIN },
  cell: { paddingHorizontal: CELL_MARGIN },
});
