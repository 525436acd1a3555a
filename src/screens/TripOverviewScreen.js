import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmergencyButton } from '../components/common/EmergencyButton';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TripDashboard } from '../components/home/TripDashboard';
import { Welcome } from '../components/home/Welcome';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useActiveTrip } from '../hooks/useStores';

export function TripOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isNarrow = useIsNarrow();
  const shelfButtonProps = {
    icon: 'library-outline',
    label: t('home.shelf'),
    onPress: () => navigation.navigate('Shelf'),
  };

  // The key scrolls Home back to the top when another trip becomes active.
  return (
    <Screen
      key={trip?.id}
      header={
        <ScreenHeader isTab title={t('common.appName')}>
          <EmergencyButton />
          {!trip && !isNarrow && <IconButton {...shelfButtonProps} />}
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
    >
      {trip ? (
        <TripDashboard trip={trip} />
      ) : (
        <Welcome>{isNarrow && <Button isCompact variant="plain" {...shelfButtonProps} />}</Welcome>
      )}
    </Screen>
  );
}
