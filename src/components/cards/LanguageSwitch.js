import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage, listSwitchLanguageCodes } from '../../data/languages';
import { useShowModeLayout } from '../../hooks/useShowModeLayout';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { LanguageSheet } from '../common/LanguageSheet';
import { Touchable } from '../common/Touchable';
import { ShowModeControl } from './ShowModeControl';

const MAX_FULL_NAME_COUNT = 2;

function LanguageSegment({ language, isSelected, isAbbreviated, onPress }) {
  const { i18n } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getInterfaceName(language, i18n.language)}
      style={[styles.segment, !isAbbreviated && styles.wideSegment, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText
        variant="captionStrong"
        align="center"
        color={isSelected ? cardColors.background : cardColors.text}
        maxFontSizeMultiplier={1.3}
      >
        {getInterfaceName(isAbbreviated ? language.abbreviation : language, i18n.language)}
      </AppText>
    </Touchable>
  );
}

/** Switches `card` to a likely language with one tap, and to any other through a sheet. */
export function LanguageSwitch({ card, onSelect }) {
  const { t, i18n } = useTranslation();
  const { isLandscape, areControlsIconOnly } = useShowModeLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Only the sheet changes this, so that a tap on one segment never removes another.
  const [chosenCode, setChosenCode] = useState(card.languageCode);
  const codes = listSwitchLanguageCodes(card.countryCode, chosenCode);
  const languageName = getInterfaceName(getLanguage(card.languageCode), i18n.language);

  function chooseLanguage(code) {
    setChosenCode(code);
    onSelect(code);
  }

  return (
    <View style={[styles.track, !isLandscape && styles.row]}>
      <View role="radiogroup" style={!isLandscape && styles.row}>
        {codes.map((code) => (
          <LanguageSegment
            key={code}
            language={getLanguage(code)}
            isSelected={code === card.languageCode}
            isAbbreviated={areControlsIconOnly || codes.length > MAX_FULL_NAME_COUNT}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
      <ShowModeControl
        isIconOnly
        icon="globe-outline"
        label={`${t('common.language')}: ${languageName}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          countryCode={card.countryCode}
          selectedValue={card.languageCode}
          onSelect={chooseLanguage}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: 'auto',
    marginLeft: 'auto',
    borderRadius: radii.pill,
    backgroundColor: cardColors.control,
  },
  row: { flexDirection: 'row', flexShrink: 1 },
  segment: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  wideSegment: { maxWidth: 124, paddingHorizontal: spacing.md },
  selected: { backgroundColor: cardColors.text },
});
