import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { useBorderCrossing } from '../../hooks/useBorderCrossing';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { SectionTitle } from '../common/SectionTitle';

/** Today's country changes at midnight, hours before the traveller does, so that day offers both. */
export function BorderCrossingChoice({ countryCode, onSelect }) {
  const { t, i18n } = useTranslation();
  const countryCodes = useBorderCrossing();
  if (!countryCodes) return null;

  return (
    <>
      <SectionTitle title={t('emergency.countryPrompt')} detail={t('emergency.travelDay')} />
      <View role="radiogroup" aria-label={t('emergency.countryPrompt')} style={styles.row}>
        {countryCodes.map((code) => (
          <Chip
            key={code}
            label={getInterfaceName(getCountry(code), i18n.language)}
            isSelected={code === countryCode}
            style={styles.chip}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '45%' },
});
