import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmergencyButton } from '../components/common/EmergencyButton';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { getTripTitle } from '../domain/trips/getTripTitle';
import { useActiveTrip } from '../hooks/useStores';

export function TripOverviewScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const trip = useActiveTrip();

  return (
    <Screen
      header={
        <ScreenHeader isTab title={t('common.appName')}>
          <EmergencyButton />
          <IconButton
            icon="library-outline"
            label={t('home.shelf')}
            onPress={() => navigation.navigate('Shelf')}
          />
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
    >
      {trip ? (
        <>
          <AppText variant="title">{getTripTitle(trip, i18n.language)}</AppText>
          <Button label={t('home.cards')} onPress={() => navigation.navigate('Cards')} />
          <Button label={t('home.editTrip')} onPress={() => navigation.navigate('TripEditor')} />
        </>
      ) : (
        <Button
          icon="add"
          label={t('home.createTrip')}
          onPress={() => navigation.navigate('TripEditor', { isNew: true })}
        />
      )}
    </Screen>
  );
}
