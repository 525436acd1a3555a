import { useTranslation } from 'react-i18next';

import { Checklist } from '../components/checklist/Checklist';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useActiveTrip } from '../hooks/useStores';

export function ChecklistScreen() {
  const { t } = useTranslation();
  const trip = useActiveTrip();

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('checklist.title')} />}>
      {trip && <Checklist trip={trip} />}
    </Screen>
  );
}
