import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_DIET_PROFILE } from '../../domain/schemas/dietProfileSchema';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useTripStore } from '../../hooks/useStores';
import { colors, getOutline, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';

/** Asks the diet question of a trip that has no profile yet. */
export function DietInvitation() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const runAction = useGuardedAction();
  const saveRow = useTripStore((state) => state.saveRow);

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon="restaurant"
        title={t('allergy.invitationTitle')}
        subtitle={t('allergy.invitationMessage')}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('allergy.noRestrictions')}
          style={styles.action}
          onPress={() => runAction(() => saveRow('dietProfiles', undefined, EMPTY_DIET_PROFILE))}
        />
        <Button
          isCompact
          icon="add"
          label={t('allergy.createCard')}
          style={styles.action}
          onPress={() => openEditor({ collection: 'dietProfiles' })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs, borderColor: getOutline(colors.accent) },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
