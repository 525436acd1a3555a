import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countTripRows } from '../../domain/backup/backupSchema';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Tag } from '../common/Tag';

function VersionOption({ label, type, record, otherRecord, isSelected, onPress }) {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const summary =
    type === 'trip'
      ? t('importPreview.rowCount', { count: countTripRows(record) })
      : t('importPreview.rate', record);
  const updateTime = t('importPreview.updatedAt', { dateTime: formatTimestamp(record.updatedAt) });

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? colors.accent : colors.supportingText}
        />
      }
      title={label}
      subtitle={updateTime}
      trailing={null}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.summary}>
        <AppText variant="caption" color={colors.supportingText}>
          {summary}
        </AppText>
        {record.updatedAt > otherRecord.updatedAt && <Tag label={t('importPreview.newer')} />}
      </View>
    </ListRow>
  );
}

/** Lets the user choose between the stored record and the file's record of a plan `item`. */
export function VersionChoice({ label, item, isFileSelected, onChange }) {
  const { t } = useTranslation();
  const { type, storedRecord, fileRecord, isFileNewer } = item;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <VersionOption
        label={t('importPreview.keepStored')}
        type={type}
        record={storedRecord}
        otherRecord={fileRecord}
        isSelected={!isFileSelected}
        onPress={() => onChange(false)}
      />
      <VersionOption
        label={t('importPreview.useFile')}
        type={type}
        record={fileRecord}
        otherRecord={storedRecord}
        isSelected={isFileSelected}
        onPress={() => onChange(true)}
      />
      {isFileSelected && !isFileNewer && (
        <Notice isInline tone="warning" message={t('importPreview.newerEditsLost')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.lg },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.bar,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  selectedOption: { borderColor: colors.accent },
});
