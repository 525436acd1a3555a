import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countTripDays } from '../../domain/trips/durations';
import { getTripTitle } from '../../domain/trips/getTripTitle';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { DashedLine } from '../common/DashedLine';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { TripSummary } from '../trips/TripSummary';

/** A trip on the shelf. Each of the three callbacks receives `trip`. */
export const ShelvedTripCard = memo(function ShelvedTripCard({
  trip,
  onRestore,
  onDuplicate,
  onDelete,
}) {
  const { t, i18n } = useTranslation();
  const title = getTripTitle(trip, i18n.language);
  const actions = [
    { label: t('shelf.restore'), icon: 'arrow-undo', color: colors.accent, onPress: onRestore },
    {
      label: t('shelf.duplicate'),
      icon: 'copy-outline',
      color: colors.supportingText,
      onPress: onDuplicate,
    },
    { label: t('shelf.delete'), icon: 'trash-outline', color: colors.danger, onPress: onDelete },
  ];

  return (
    <Panel style={styles.panel}>
      <TripSummary
        trip={trip}
        trailing={<Tag label={t('common.dayCount', { count: countTripDays(trip) })} />}
      />
      <View style={styles.divider}>
        <DashedLine color={colors.strongBorder} dashLength={3} />
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, icon, color, onPress }) => (
          <Touchable
            key={icon}
            aria-label={`${label}: ${title}`}
            style={styles.action}
            onPress={() => onPress(trip)}
          >
            <Icon name={icon} size={17} color={color} />
            <AppText variant="smallStrong" color={color} style={styles.actionLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { padding: 0 },
  divider: { flexDirection: 'row' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
});
