import { useRef, useState } from 'react';

// Bottom padding alone does not count as hidden content.
const OVERFLOW_THRESHOLD = 20;
const PAGE_FRACTION = 0.8;

/** Tracks whether the ScrollView given `scrollViewProps` has content below its visible area. */
export function useScrollOverflow() {
  const scrollViewRef = useRef(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentBelow(contentHeight - viewportHeight - offset > OVERFLOW_THRESHOLD);
  }

  function scrollToNextPage() {
    const { offset, viewportHeight } = metricsRef.current;
    scrollViewRef.current.scrollTo({ y: offset + viewportHeight * PAGE_FRACTION });
  }

  return {
    hasContentBelow,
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
