import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';

import { EditorContext } from '../../context/EditorContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useTripStore } from '../../hooks/useStores';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DeleteDialog } from '../forms/DeleteDialog';
import { describeRow } from './describeRow';
import { SortableRow } from './SortableRow';

// Sortable.Grid mounts every row that it is given, so a list longer than a page starts collapsed
// and is revealed a page at a time.
const PAGE_SIZE = 40;
const COLLAPSED_ROW_COUNT = 5;

/** The rows of `collection` in `trip`, to open, delete and reorder. */
export function SortableRowList({ trip, collection, onOpenRow }) {
  const { t, i18n } = useTranslation();
  const { scrollViewRef } = useContext(EditorContext);
  const reorderRows = useTripStore((state) => state.reorderRows);
  const deleteRow = useTripStore((state) => state.deleteRow);
  const runAction = useGuardedAction();
  const rows = trip[collection];
  const [visibleCount, setVisibleCount] = useState(
    rows.length > PAGE_SIZE ? COLLAPSED_ROW_COUNT : PAGE_SIZE,
  );
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const [rowToDelete, setRowToDelete] = useState(null);

  async function moveRow(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const rowIds = rows.map((row) => row.id);
    const [movedId] = rowIds.splice(fromIndex, 1);
    rowIds.splice(toIndex, 0, movedId);

    if (await runAction(() => reorderRows(collection, rowIds))) {
      AccessibilityInfo.announceForAccessibility(t('rows.moved', { position: toIndex + 1 }));
    } else {
      // The grid keeps the dragged order by itself; a new key returns it to the stored order.
      setFailedMoveCount((count) => count + 1);
    }
  }

  function renderRow({ item: row, index }) {
    const description = describeRow(trip, collection, row, i18n);
    return (
      <SortableRow
        {...description}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onPress={() => onOpenRow(row.id)}
        onMove={(offset) => moveRow(index, index + offset)}
        onDelete={() => setRowToDelete({ id: row.id, title: description.title })}
      />
    );
  }

  return (
    <>
      <Sortable.Grid
        key={failedMoveCount}
        customHandle
        data={rows.slice(0, visibleCount)}
        rowGap={spacing.sm}
        activeItemScale={1.03}
        dragActivationDelay={0}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        renderItem={renderRow}
        onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
      />
      {rows.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          icon="chevron-down"
          label={t('rows.showMore', { remaining: rows.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {rowToDelete && (
        <DeleteDialog
          title={t(`${collection}.deleteTitle`)}
          onDelete={() => runAction(() => deleteRow(collection, rowToDelete.id))}
          onDismiss={() => setRowToDelete(null)}
        >
          <AppText variant="strong" align="center" numberOfLines={3}>
            {rowToDelete.title}
          </AppText>
        </DeleteDialog>
      )}
    </>
  );
}
