import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBundledRate } from '../../data/currencies';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePreferenceStore } from '../../hooks/useStores';
import { colors, spacing } from '../../styles/tokens';
import { formatDateWithYear } from '../../utils/formatDates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { Tag } from '../common/Tag';
import { EditButton } from '../tools/EditButton';
import { RateEditor } from './RateEditor';

const SOURCE_COLORS = { bundled: colors.info, manual: colors.warning };

/** The rate in use with its source and date. A manual rate has the bundled one under it. */
export function RatePanel({ currencyCode, rate }) {
  const { t, i18n } = useTranslation();
  const runAction = useGuardedAction();
  const deleteRateOverride = usePreferenceStore((state) => state.deleteRateOverride);
  const [isEditing, setIsEditing] = useState(false);
  const bundledRate = getBundledRate(currencyCode);
  const isManual = rate.source === 'manual';
  const formatDate = (key, date) => t(key, { date: formatDateWithYear(date, i18n.language) });
  const bundledDate = formatDate('converter.asOf', bundledRate.asOf);

  return (
    <>
      <ListGroup>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="smallStrong">
              {t('converter.rate', { currencyCode, jpyPerUnit: rate.jpyPerUnit })}
            </AppText>
            <View style={styles.source}>
              <Tag
                label={t(`converter.sources.${rate.source}`)}
                color={SOURCE_COLORS[rate.source]}
              />
              <AppText variant="caption" fontSize={12} color={colors.supportingText}>
                {isManual ? formatDate('converter.savedOn', rate.savedOn) : bundledDate}
              </AppText>
            </View>
          </View>
          <EditButton label={t('converter.editRate')} onPress={() => setIsEditing(true)} />
        </View>
        {isManual && (
          <View style={[styles.row, styles.bundledRow]}>
            <AppText
              variant="caption"
              fontSize={12}
              color={colors.supportingText}
              style={styles.text}
            >
              {`${t('converter.bundledRate', { jpyPerUnit: bundledRate.jpyPerUnit })}\n${bundledDate}`}
            </AppText>
            <Button
              isCompact
              variant="plain"
              label={t('converter.resetRate')}
              style={styles.resetButton}
              onPress={() => runAction(() => deleteRateOverride(currencyCode))}
            />
          </View>
        )}
      </ListGroup>
      {isEditing && (
        <RateEditor
          currencyCode={currencyCode}
          initialRate={rate.jpyPerUnit}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  bundledRow: { paddingVertical: spacing.xs },
  text: { flexGrow: 1, flexBasis: '42%', gap: spacing.xs },
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  resetButton: { marginHorizontal: -spacing.sm },
});
