import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTripStore } from '../../hooks/useStores';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';

/** Offers to shelve the active trip once it is over. */
export function ShelveOffer() {
  const { t } = useTranslation();
  const shelveActiveTrip = useTripStore((state) => state.shelveActiveTrip);
  const isNarrow = useIsNarrow();
  const runAction = useGuardedAction();

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon={isNarrow ? null : 'home'}
        title={t('home.shelveOffer.title')}
        subtitle={t('home.shelveOffer.message')}
      />
      <Button
        icon="library"
        label={t('home.shelveOffer.confirm')}
        onPress={() => runAction(shelveActiveTrip, { successMessage: t('tripEditor.shelved') })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingTop: spacing.xs },
});
