import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmergencyButton } from '../components/common/EmergencyButton';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { Tag } from '../components/common/Tag';
import { ConverterSummary } from '../components/tools/ConverterSummary';
import { EmergencySummary } from '../components/tools/EmergencySummary';
import { useCurrentCountryCode } from '../hooks/useCurrentCountryCode';
import { usePreferenceStore } from '../hooks/useStores';
import { colors, spacing } from '../styles/tokens';

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  const countryCode = useCurrentCountryCode();
  const isPassportLocked = usePreferenceStore((state) => state.settings.passportLock);

  function getRowProps(key, routeName) {
    return {
      title: t(`tools.${key}`),
      subtitle: t(`tools.${key}Hint`),
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <Screen
      header={
        <ScreenHeader isTab title={t('tabs.Tools')}>
          <EmergencyButton />
        </ScreenHeader>
      }
    >
      <ConverterSummary
        countryCode={countryCode}
        onPress={() => navigation.navigate('Converter')}
      />
      <EmergencySummary
        countryCode={countryCode}
        onPress={() => navigation.navigate('Emergency')}
      />
      <ListGroup>
        <ListRow icon="id-card" {...getRowProps('passport', 'Passport')}>
          {isPassportLocked && (
            <Tag
              icon="lock-closed"
              label={t('tools.locked')}
              color={colors.success}
              style={styles.lockTag}
            />
          )}
        </ListRow>
      </ListGroup>
      <SectionTitle title={t('tools.more')} />
      <ListGroup>
        <ListRow icon="print-outline" {...getRowProps('paperCopy', 'PaperCopy')} />
        <ListRow icon="settings-outline" {...getRowProps('settings', 'Settings')} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lockTag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
