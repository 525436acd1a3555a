import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhraseContext } from '../../context/PhraseContext';
import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { useCurrentCountryCode } from '../../hooks/useCurrentCountryCode';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { MissingVoiceHint } from '../speech/MissingVoiceHint';

function Caption({ leading, text }) {
  return (
    <View style={styles.caption}>
      {leading}
      <AppText variant="caption" color={colors.supportingText} style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

function CountryCaption() {
  const { t, i18n } = useTranslation();
  const countryCode = useCurrentCountryCode();
  if (!countryCode) return null;

  const country = getInterfaceName(getCountry(countryCode), i18n.language);
  return (
    <Caption
      leading={<Flag countryCode={countryCode} size={16} />}
      text={t('phrases.currentCountry', { country })}
    />
  );
}

/** `resultCount` is null outside a search. */
export const PhraseListHeader = memo(function PhraseListHeader({ resultCount }) {
  const { t } = useTranslation();
  const { languageCode, isVoiceMissing } = usePhraseContext();

  return (
    <View style={styles.header}>
      {isVoiceMissing && <MissingVoiceHint languageCode={languageCode} />}
      <View aria-live="polite" style={styles.captions}>
        {resultCount === null ? (
          <CountryCaption />
        ) : (
          <Caption text={t('phrases.resultCount', { count: resultCount })} />
        )}
        <Caption leading={<Icon name="expand" size={14} />} text={t('phrases.tapToShow')} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  captionText: { flexShrink: 1 },
});
