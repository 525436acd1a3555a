import { useRef, useState } from 'react';

// Bottom padding alone does not count as hidden content.
const OVERFLOW_THRESHOLD = 14;
const PAGE_FRACTION = 0.85;

/** Counts the rows, stacked from offset 0, that start above `offset`. */
function countRowsAbove(rowHeights, offset) {
  let rowCount = 0;
  let rowTop = 0;
  while (rowCount < rowHeights.length && rowTop < offset) {
    rowTop += rowHeights[rowCount];
    rowCount += 1;
  }
  return rowCount;
}

/**
 * Tracks what lies below the visible area of the ScrollView given `scrollViewProps`, whose last
 * `cueHeight` points are covered while it has more. `reachedRowCount` counts the rows, reported by
 * `setRowHeight`, whose first `rowHeadHeight` points have come into view.
 */
export function useScrollOverflow({ cueHeight, rowHeadHeight }) {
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
    setReachedRowCount(
      countRowsAbove(rowHeightsRef.current, viewportBottom - cueHeight - rowHeadHeight),
    );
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
