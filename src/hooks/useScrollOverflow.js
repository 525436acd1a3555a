import { useRef, useState } from 'react';

// Bottom padding alone does not count as hidden content.
const OVERFLOW_THRESHOLD = 16;
const PAGE_FRACTION = 0.85;

/** Counts the rows, stacked from offset 0, that end at or above `offset`. */
function countRowsAbove(rowHeights, offset) {
  let rowCount = 0;
  let rowBottom = 0;
  for (const height of rowHeights) {
    rowBottom += height;
    if (rowBottom <= offset) rowCount += 1;
  }
  return rowCount;
}

/**
 * Tracks what lies below the visible area of the ScrollView given `scrollViewProps`, whose last
 * `cueHeight` points are covered while it has more. `reachedRowCount` counts the rows, reported by
 * `setRowHeight`, whose end has come into view.
 */
export function useScrollOverflow(cueHeight) {
  const scrollViewRef = useRef(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const rowHeightsRef = useRef([]);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const [reachedRowCount, setReachedRowCount] = useState(0);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    const viewportBottom = offset + viewportHeight;
    setHasContentBelow(contentHeight - viewportBottom > OVERFLOW_THRESHOLD);
    setReachedRowCount(countRowsAbove(rowHeightsRef.current, viewportBottom - cueHeight));
  }

  function setRowHeight(index, height) {
    rowHeightsRef.current[index] = height;
    updateMetrics();
  }

  function scrollToNextPage() {
    const { offset, viewportHeight } = metricsRef.current;
    scrollViewRef.current.scrollTo({ y: offset + (viewportHeight - cueHeight) * PAGE_FRACTION });
  }

  return {
    hasContentBelow,
    reachedRowCount,
    setRowHeight,
    scrollToNextPage,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
