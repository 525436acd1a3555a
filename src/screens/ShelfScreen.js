import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DeleteDialog } from '../components/forms/DeleteDialog';
import { DuplicateTripDialog } from '../components/shelf/DuplicateTripDialog';
import { ShelfList } from '../components/shelf/ShelfList';
import { TripSummary } from '../components/trips/TripSummary';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useRestoreTrip } from '../hooks/useRestoreTrip';
import { useTripStore } from '../hooks/useStores';

export function ShelfScreen({ navigation }) {
  const { t } = useTranslation();
  const { shelvedTrips, duplicateTrip, deleteTrip } = useTripStore((state) => state);
  const restoreTrip = useRestoreTrip();
  const runAction = useGuardedAction();
  const [tripToDuplicate, setTripToDuplicate] = useState(null);
  const [tripToDelete, setTripToDelete] = useState(null);

  async function createDuplicate(startDate) {
    const isCreated = await runAction(() => duplicateTrip(tripToDuplicate.id, startDate), {
      successMessage: t('shelf.duplicated'),
    });
    if (!isCreated) return;
    setTripToDuplicate(null);
    navigation.popToTop();
  }

  const header = (
    <ScreenHeader title={t('shelf.title')}>
      <Button
        isCompact
        variant="tonal"
        icon="add"
        label={t('tripEditor.newTitle')}
        onPress={() => navigation.replace('TripEditor', { isNew: true })}
      />
    </ScreenHeader>
  );
  const isEmpty = shelvedTrips.length === 0;

  return (
    <Screen isScrollable={isEmpty} header={header}>
      {isEmpty ? (
        <EmptyState
          icon="library"
          title={t('shelf.emptyTitle')}
          message={t('shelf.emptyMessage')}
        />
      ) : (
        <ShelfList
          trips={shelvedTrips}
          onRestore={restoreTrip}
          onDuplicate={setTripToDuplicate}
          onDelete={setTripToDelete}
        />
      )}
      {tripToDuplicate && (
        <DuplicateTripDialog
          trip={tripToDuplicate}
          onDuplicate={createDuplicate}
          onDismiss={() => setTripToDuplicate(null)}
        />
      )}
      {tripToDelete && (
        <DeleteDialog
          title={t('tripEditor.deleteTitle')}
          message={t('tripEditor.deleteMessage')}
          onDelete={() =>
            runAction(() => deleteTrip(tripToDelete.id), { successMessage: t('shelf.deleted') })
          }
          onDismiss={() => setTripToDelete(null)}
        >
          <TripSummary isFramed trip={tripToDelete} />
        </DeleteDialog>
      )}
    </Screen>
  );
}
