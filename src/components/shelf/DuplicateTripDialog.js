import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveTrip } from '../../hooks/useStores';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { DateTimeBox } from '../forms/DateTimeBox';
import { FieldFrame } from '../forms/FieldFrame';
import { TripSummary } from '../trips/TripSummary';

/** Asks for the first day of a copy of `trip` and passes it to `onDuplicate`. */
export function DuplicateTripDialog({ trip, onDuplicate, onDismiss }) {
  const { t } = useTranslation();
  const activeTrip = useActiveTrip();
  const [startDate, setStartDate] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const label = t('tripEditor.startDate');
  const hasError = isSubmitted && !startDate;

  function submitDate() {
    setIsSubmitted(true);
    if (startDate) onDuplicate(startDate);
  }

  return (
    <ConfirmDialog
      title={t('shelf.duplicateTitle')}
      message={t('shelf.duplicateMessage')}
      confirmLabel={t('shelf.confirmDuplicate')}
      onConfirm={submitDate}
      onDismiss={onDismiss}
    >
      <TripSummary isFramed trip={trip} />
      <FieldFrame label={label} errorMessage={hasError && t('validation.required', { label })}>
        <DateTimeBox label={label} value={startDate} hasError={hasError} onChange={setStartDate} />
      </FieldFrame>
      {activeTrip && <Notice icon="library-outline" message={t('tripEditor.shelvesActiveTrip')} />}
    </ConfirmDialog>
  );
}
