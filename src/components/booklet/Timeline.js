import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { buildTimeline } from './buildTimeline';
import { DayHeader } from './DayHeader';
import { DayStrip } from './DayStrip';
import { EmptyDayRow } from './EmptyDayRow';
import { EntryRow } from './EntryRow';
import { ExemptNightRow, MissingStayRow } from './NightRows';

const getItemKey = (item) => item.id;
const getItemType = (item) => (item.row ? 'row' : item.type);

function TimelineItem({ item, today }) {
  switch (item.type) {
    case 'header':
      return <DayHeader section={item.section} isToday={item.section.date === today} />;
    case 'emptyDay':
      return <EmptyDayRow entry={item} />;
    case 'missingStay':
      return <MissingStayRow entry={item} />;
    case 'exemptNight':
      return <ExemptNightRow date={item.date} />;
    default:
      return <EntryRow entry={item} />;
  }
}

/** The day strip and the list that it scrolls. Both open on `today` if the booklet has that date. */
export const Timeline = memo(function Timeline({ trip, today }) {
  const { sections, items } = useMemo(() => buildTimeline(trip), [trip]);
  const initialIndex = Math.max(
    sections.findIndex((section) => section.date === today),
    0,
  );
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const listRef = useRef(null);

  const jumpToSection = useCallback(
    (index) => {
      setSelectedIndex(index);
      listRef.current.scrollToIndex({ index: sections[index].headerIndex, animated: false });
    },
    [sections],
  );

  const selectVisibleSection = useCallback(() => {
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // The first visible item can be the last pixel of the previous day, so the second one decides.
    const { sectionIndex } = items[startIndex + 1] ?? items.at(-1);
    // The last days cannot reach the top of the list, so one that was tapped stays selected.
    const isAtEnd = endIndex === items.length - 1;
    setSelectedIndex((index) => (isAtEnd ? Math.max(index, sectionIndex) : sectionIndex));
  }, [items]);

  const renderItem = useCallback(({ item }) => <TimelineItem item={item} today={today} />, [today]);

  return (
    <>
      <DayStrip
        sections={sections}
        selectedIndex={Math.min(selectedIndex, sections.length - 1)}
        today={today}
        onSelect={jumpToSection}
      />
      <FlashList
        ref={listRef}
        data={items}
        initialScrollIndex={sections[initialIndex].headerIndex}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        onScroll={selectVisibleSection}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
});
