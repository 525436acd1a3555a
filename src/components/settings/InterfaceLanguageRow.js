import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePreferenceStore } from '../../hooks/useStores';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
];

export function InterfaceLanguageRow() {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const selectedValue = usePreferenceStore((state) => state.settings.interfaceLanguage);
  const saveSetting = usePreferenceStore((state) => state.saveSetting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [{ value: null, label: t('settings.followPhone') }, ...LANGUAGE_OPTIONS];

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        subtitle={options.find((option) => option.value === selectedValue).label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={options}
          selectedValue={selectedValue}
          onSelect={(value) => runAction(() => saveSetting('interfaceLanguage', value))}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
