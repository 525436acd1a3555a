import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { NoTripToPrint } from '../components/paperCopy/NoTripToPrint';
import { PaperCopyActions } from '../components/paperCopy/PaperCopyActions';
import { PaperCopyContents } from '../components/paperCopy/PaperCopyContents';
import { PaperIllustration } from '../components/paperCopy/PaperIllustration';
import { buildPaperCopy, countBlankFields } from '../domain/paperCopy/buildPaperCopy';
import { getTripTitle } from '../domain/trips/getTripTitle';
import { useActiveTrip } from '../hooks/useStores';
import { colors, spacing } from '../styles/tokens';

export function PaperCopyScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const trip = useActiveTrip();
  const paperCopy = useMemo(() => trip && buildPaperCopy(trip), [trip]);
  const header = <ScreenHeader title={t('paperCopy.title')} />;

  if (!paperCopy) {
    return (
      <Screen header={header}>
        <NoTripToPrint />
      </Screen>
    );
  }

  const blankCount = countBlankFields(paperCopy);
  return (
    <Screen header={header} footer={<PaperCopyActions paperCopy={paperCopy} />}>
      <View style={styles.intro}>
        <PaperIllustration />
        <AppText variant="header" align="center" numberOfLines={2}>
          {getTripTitle(trip, i18n.language)}
        </AppText>
        <AppText variant="small" color={colors.supportingText} align="center">
          {t('paperCopy.intro')}
        </AppText>
      </View>
      {blankCount > 0 && (
        <ListGroup>
          <ListRow
            icon="create"
            iconColor={colors.warning}
            title={t('paperCopy.blankFields', { count: blankCount })}
            subtitle={t('paperCopy.blankFieldsHint')}
            onPress={() => navigation.navigate('Checklist')}
          />
        </ListGroup>
      )}
      <SectionTitle title={t('paperCopy.contents')} detail={t('paperCopy.paperHint')} />
      <PaperCopyContents paperCopy={paperCopy} />
      <Notice
        isInline
        tone="neutral"
        icon="shield-checkmark-outline"
        message={t('paperCopy.passportNote')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
