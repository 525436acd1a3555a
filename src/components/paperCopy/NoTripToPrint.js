import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTripStore } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { CreateTripButton } from '../home/CreateTripButton';

export function NoTripToPrint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasShelvedTrips = useTripStore((state) => state.shelvedTrips.length > 0);

  return (
    <EmptyState
      icon="print"
      title={t('paperCopy.empty.title')}
      message={t('paperCopy.empty.message')}
    >
      <CreateTripButton />
      {hasShelvedTrips && (
        <Button
          variant="secondary"
          icon="library-outline"
          label={t('paperCopy.empty.openShelf')}
          onPress={() => navigation.navigate('Shelf')}
        />
      )}
    </EmptyState>
  );
}
