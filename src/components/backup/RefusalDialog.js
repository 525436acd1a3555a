import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { describeRefusal } from './describeRefusal';

/** Tells the user why the export or import (`actionName`) failed with `error`. */
export function RefusalDialog({ actionName, error, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { recordNames, cause } = describeRefusal(error, i18n);

  return (
    <Dialog
      icon="alert-circle"
      iconColor={colors.danger}
      title={t(`backup.${actionName}.refusedTitle`)}
      message={t('backup.dataUnchanged')}
      actions={[
        <Button key="close" variant="secondary" label={t('common.close')} onPress={onDismiss} />,
      ]}
      onDismiss={onDismiss}
    >
      <View style={styles.cause}>
        {recordNames.map((name, index) => (
          <AppText key={index} variant="smallStrong" numberOfLines={2}>
            {name}
          </AppText>
        ))}
        <AppText variant="small">{cause}</AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  cause: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.bar,
  },
});
