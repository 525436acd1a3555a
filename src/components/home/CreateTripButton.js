import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function CreateTripButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="add"
      label={t('home.createTrip')}
      onPress={() => navigation.navigate('TripEditor', { isNew: true })}
    />
  );
}
