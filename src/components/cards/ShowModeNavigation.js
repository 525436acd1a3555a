import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { LanguageSheet } from '../common/LanguageSheet';
import { ShowModeControl } from './ShowModeControl';

/** Show Mode's close, orientation and language controls. */
export function ShowModeNavigation({ card, isLandscape, onSelectLanguage }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { screenController } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageName = getInterfaceName(getLanguage(card.languageCode), i18n.language);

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
      <ShowModeControl
        isIconOnly={isLandscape}
        icon="globe-outline"
        label={languageName}
        aria-label={`${t('common.language')}: ${languageName}`}
        style={styles.language}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          countryCode={card.countryCode}
          selectedValue={card.languageCode}
          onSelect={onSelectLanguage}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  language: { flexShrink: 1, marginLeft: 'auto' },
});
