import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useSetStayExempt } from '../../hooks/useSetStayExempt';
import { colors, sizes, spacing } from '../../styles/tokens';
import { formatDateWithWeekday } from '../../utils/formatDates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { describeEntry } from './describeEntry';
import { GapRow } from './GapRow';

export function MissingStayRow({ entry }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const setStayExempt = useSetStayExempt();
  const { time, title } = describeEntry(entry, i18n);
  const date = formatDateWithWeekday(entry.date, i18n.language);
  const initialValues = { checkIn: entry.date, checkOut: entry.checkOut };

  return (
    <GapRow
      time={time}
      title={title}
      color={colors.warning}
      icon="moon-outline"
      action={{
        text: t('booklet.add'),
        icon: 'add',
        label: t('booklet.addStayOn', { date }),
        onPress: () => openEditor({ collection: 'stays', initialValues }),
      }}
    >
      <Touchable
        aria-label={t('booklet.exemptOn', { date })}
        style={styles.exemptButton}
        onPress={() => setStayExempt(entry.date, true)}
      >
        <Icon name="train-outline" color={colors.placeholder} />
        <AppText variant="caption" color={colors.supportingText} style={styles.exemptLabel}>
          {t('booklet.exempt')}
        </AppText>
      </Touchable>
    </GapRow>
  );
}

export function ExemptNightRow({ date }) {
  const { t, i18n } = useTranslation();
  const setStayExempt = useSetStayExempt();

  return (
    <GapRow
      isResolved
      time={t('booklet.night')}
      title={t('booklet.exemptNight')}
      color={colors.placeholder}
      icon="checkmark-circle-outline"
      action={{
        text: t('booklet.undoExempt'),
        icon: 'arrow-undo-outline',
        label: t('booklet.undoExemptOn', { date: formatDateWithWeekday(date, i18n.language) }),
        onPress: () => setStayExempt(date, false),
      }}
    />
  );
}

const styles = StyleSheet.create({
  exemptButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  exemptLabel: { flexShrink: 1, textDecorationLine: 'underline' },
});
