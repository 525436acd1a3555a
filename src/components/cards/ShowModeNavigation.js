import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { LanguageSwitch } from './LanguageSwitch';
import { ShowModeControl } from './ShowModeControl';

/** Show Mode's close, orientation and language controls. */
export function ShowModeNavigation({ card, isLandscape, onSelectLanguage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screenController } = useServices();

  return (
    <>
      <ShowModeControl
        isIconOnly
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <ShowModeControl
        isIconOnly
        icon={isLandscape ? 'phone-portrait-outline' : 'phone-landscape-outline'}
        label={isLandscape ? t('showMode.portrait') : t('showMode.landscape')}
        onPress={() => screenController.setOrientation(isLandscape ? 'portrait' : 'landscape')}
      />
      <LanguageSwitch card={card} onSelect={onSelectLanguage} />
    </>
  );
}
