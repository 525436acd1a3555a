import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { listCountryOptions } from './listCountryOptions';

/** Asks for the country when no trip gives one, since another country's numbers would not connect. */
export function CountryPrompt({ onSelect }) {
  const { t, i18n } = useTranslation();

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="header">
          {t('emergency.countryPrompt')}
        </AppText>
        <AppText variant="small" color={colors.supportingText}>
          {t('emergency.countryPromptHint')}
        </AppText>
      </View>
      <View style={styles.grid}>
        {listCountryOptions(i18n.language).map(({ value, label, leading }) => (
          <Touchable
            key={value}
            aria-label={label}
            style={styles.option}
            onPress={() => onSelect(value)}
          >
            {leading}
            <AppText variant="smallStrong" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    width: '48.8%',
    minHeight: sizes.control,
    paddingLeft: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  label: { flexShrink: 1 },
});
