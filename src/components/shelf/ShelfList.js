import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupShelvedTrips } from '../../domain/trips/groupShelvedTrips';
import { useToday } from '../../hooks/useStores';
import { spacing } from '../../styles/tokens';
import { SectionTitle } from '../common/SectionTitle';
import { ShelvedTripCard } from './ShelvedTripCard';

function listItems(trips, today) {
  return Object.entries(groupShelvedTrips(trips, today))
    .filter(([, groupTrips]) => groupTrips.length > 0)
    .flatMap(([group, groupTrips]) => [
      { type: 'heading', key: group },
      ...groupTrips.map((trip) => ({ type: 'trip', key: trip.id, trip })),
    ]);
}

/** The upcoming and the past `trips`. `cardProps` are the callbacks of ShelvedTripCard. */
export function ShelfList({ trips, ...cardProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const items = useMemo(() => listItems(trips, today), [trips, today]);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.type === 'heading' ? (
            <SectionTitle title={t(`shelf.groups.${item.key}`)} />
          ) : (
            <ShelvedTripCard trip={item.trip} {...cardProps} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
