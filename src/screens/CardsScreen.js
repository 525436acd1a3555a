import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { DietProfileLinks } from '../components/allergy/DietProfileLinks';
import { CardTile } from '../components/cards/CardTile';
import { describeCard } from '../components/cards/describeCard';
import { LanguageSheet } from '../components/common/LanguageSheet';
import { PickerPill } from '../components/common/PickerPill';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { getInterfaceName } from '../data/getInterfaceName';
import { getLanguage } from '../data/languages';
import { buildCards } from '../domain/cards/buildCards';
import { useCurrentCountryCode } from '../hooks/useCurrentCountryCode';
import { useShowCard } from '../hooks/useShowCard';
import { useActiveTrip } from '../hooks/useStores';
import { spacing } from '../styles/tokens';

// The allergy section is listed even without a card, because it asks the diet question.
function groupByType(cards) {
  const types = [...new Set([...cards.map((card) => card.type), 'allergy'])];
  return types.map((type) => ({ key: type, data: cards.filter((card) => card.type === type) }));
}

/** Returns the language of every card in `sections`, or null if they have several. */
function findSharedLanguage(sections) {
  const codes = new Set(sections.flatMap(({ data }) => data.map((card) => card.languageCode)));
  return codes.size === 1 ? getLanguage([...codes][0]) : null;
}

export function CardsScreen() {
  const { t, i18n } = useTranslation();
  const trip = useActiveTrip();
  const countryCode = useCurrentCountryCode();
  const showCard = useShowCard();
  // A null languageCode leaves each card in the language of its own country.
  const [languageCode, setLanguageCode] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sections = useMemo(
    () => (trip ? groupByType(buildCards(trip, languageCode, countryCode)) : []),
    [trip, languageCode, countryCode],
  );
  const sharedLanguage = findSharedLanguage(sections);
  const languageName = sharedLanguage
    ? getInterfaceName(sharedLanguage, i18n.language)
    : t('cards.localLanguage');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('cards.title')}>
          <PickerPill
            label={t('common.language')}
            valueText={languageName}
            onPress={() => setIsSheetOpen(true)}
          />
        </ScreenHeader>
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <SectionTitle title={t(`cards.sections.${section.key}`)} />
          </View>
        )}
        renderSectionFooter={({ section }) =>
          section.key === 'allergy' && <DietProfileLinks profiles={trip.dietProfiles} />
        }
        renderItem={({ item: card }) => (
          <View style={styles.cell}>
            <CardTile
              card={card}
              description={describeCard(card, trip, i18n)}
              onPress={() => showCard(card.ref, languageCode)}
            />
          </View>
        )}
      />
      {isSheetOpen && (
        <LanguageSheet
          countryCode={countryCode}
          leadingOptions={[
            {
              value: null,
              label: t('cards.localLanguage'),
              subtitle: t('cards.localLanguageHint'),
            },
          ]}
          selectedValue={languageCode}
          onSelect={setLanguageCode}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  cell: { paddingBottom: spacing.md },
});
