import { useDeferredValue, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FormSection } from '../forms/FormSection';
import { AddRowButton } from './AddRowButton';
import { COLLECTION_ICONS } from './collectionIcons';
import { DietSection } from './DietSection';
import { SortableRowList } from './SortableRowList';
import { TripSummary } from './TripSummary';

const SORTABLE_COLLECTIONS = ['flights', 'stays', 'places'];

/**
 * The rows of `trip`, which is null until a new trip is saved. A row's editor reads the stored trip,
 * so opening one first saves the form through `onSaveTrip`, asking if that shelves `tripToShelve`.
 */
export function TripRowSections({ trip, tripToShelve, willCopyProfiles, onSaveTrip }) {
  const { t } = useTranslation();
  const { handleSubmit, reset } = useFormContext();
  const openEditor = useOpenEditor();
  const runAction = useGuardedAction();
  const [pendingRequest, setPendingRequest] = useState(null);
  // The lists are slow to mount and start below the first screenful, so they skip the first render.
  const shouldRenderLists = useDeferredValue(true, false);

  async function saveAndOpenRow({ values, target }) {
    setPendingRequest(null);
    if (await runAction(() => onSaveTrip(values), { successMessage: t('tripEditor.saved') })) {
      reset(values);
      openEditor(target);
    }
  }

  function openRow(collection, rowId) {
    const target = { collection, rowId };
    return handleSubmit((values) => {
      const isSaved = trip && Object.keys(values).every((field) => values[field] === trip[field]);
      if (isSaved) return openEditor(target);
      if (tripToShelve) return setPendingRequest({ values, target });
      return saveAndOpenRow({ values, target });
    })();
  }

  function renderSection(collection) {
    const count = trip?.[collection].length ?? 0;
    return (
      <FormSection
        key={collection}
        {...COLLECTION_ICONS[collection]}
        title={t(`${collection}.title`)}
        hint={count === 0 && t(`${collection}.emptyHint`)}
        detail={count > 0 && t('rows.count', { count })}
      >
        {count > 0 && shouldRenderLists && (
          <SortableRowList
            trip={trip}
            collection={collection}
            onOpenRow={(rowId) => openRow(collection, rowId)}
          />
        )}
        <AddRowButton label={t(`${collection}.add`)} onPress={() => openRow(collection)} />
      </FormSection>
    );
  }

  return (
    <>
      {SORTABLE_COLLECTIONS.map(renderSection)}
      <DietSection
        profiles={trip?.dietProfiles ?? []}
        willCopyProfiles={willCopyProfiles}
        onOpenRow={(rowId) => openRow('dietProfiles', rowId)}
      />
      {pendingRequest && (
        <ConfirmDialog
          icon="library-outline"
          title={t('tripEditor.saveFirstTitle')}
          message={t('tripEditor.shelvesActiveTrip')}
          confirmLabel={t('tripEditor.saveAndContinue')}
          onConfirm={() => saveAndOpenRow(pendingRequest)}
          onDismiss={() => setPendingRequest(null)}
        >
          <TripSummary isFramed trip={tripToShelve} />
        </ConfirmDialog>
      )}
    </>
  );
}
