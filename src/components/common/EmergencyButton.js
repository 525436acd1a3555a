import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The header action that puts Emergency one tap from every tab. */
export function EmergencyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      variant="dangerTonal"
      icon="call"
      label={t('common.emergency')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
