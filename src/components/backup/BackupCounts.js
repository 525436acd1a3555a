import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** `counts` maps each list of a backup to the number of its records. */
export function BackupCounts({ counts }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {Object.entries(counts).map(([listName, count]) => (
        <View key={listName} accessible style={styles.tile}>
          <AppText variant="header" color={count > 0 ? colors.highlight : colors.supportingText}>
            {count}
          </AppText>
          <AppText variant="caption" color={colors.supportingText}>
            {t(`backup.fields.${listName}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '28%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.bar,
  },
});
