import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { LanguageSheet } from '../common/LanguageSheet';
import { PickerPill } from '../common/PickerPill';

// A longer name would wrap the header of a regular phone.
const MAX_NAME_LENGTH = 12;

export function PhraseLanguagePicker({ countryCode, languageCode, onSelect }) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const language = getLanguage(languageCode);
  const isAbbreviated =
    isNarrow || getInterfaceName(language, i18n.language).length > MAX_NAME_LENGTH;

  return (
    <>
      <PickerPill
        label={t('common.language')}
        valueText={getInterfaceName(
          isAbbreviated ? language.abbreviation : language,
          i18n.language,
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          countryCode={countryCode}
          selectedValue={languageCode}
          onSelect={onSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
