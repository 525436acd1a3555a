import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Sheet } from '../components/common/Sheet';
import { getLicenseNotice, listLicensedPackages } from '../data/licenses';
import { colors, spacing } from '../styles/tokens';

const Separator = () => <Divider />;

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState(null);

  const renderPackage = useCallback(
    ({ item }) => (
      <ListRow title={item.name} subtitle={item.license} onPress={() => setSelectedPackage(item)} />
    ),
    [],
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('sources.licenses')} />}>
      <FlashList
        data={listLicensedPackages()}
        renderItem={renderPackage}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={styles.list}
      />
      {selectedPackage && (
        <Sheet title={selectedPackage.name} onDismiss={() => setSelectedPackage(null)}>
          <AppText variant="caption" color={colors.supportingText} languageCode="en">
            {getLicenseNotice(selectedPackage)}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
});
