import { useTranslation } from 'react-i18next';

import { EmergencyButton } from '../components/common/EmergencyButton';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TripDashboard } from '../components/home/TripDashboard';
import { Welcome } from '../components/home/Welcome';
import { useActiveTrip } from '../hooks/useStores';

export function TripOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();

  return (
    <Screen
      header={
        <ScreenHeader isTab title={t('common.appName')}>
          <EmergencyButton />
          {!trip && (
            <IconButton
              icon="library-outline"
              label={t('home.shelf')}
              onPress={() => navigation.navigate('Shelf')}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
    >
      {trip ? <TripDashboard trip={trip} /> : <Welcome />}
    </Screen>
  );
}
