import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_COMPANION_COUNT } from '../../config/limits';
import { useFormField } from '../../hooks/useFormField';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { FieldFrame } from '../forms/FieldFrame';
import { InputBox } from '../forms/InputBox';

export function CompanionCountField({ onChange }) {
  const { t } = useTranslation();
  const label = t('tripEditor.companions');
  const { value: count, frameRef, commitValue } = useFormField({ name: 'companionCount', label });

  function changeCount(nextCount) {
    commitValue(nextCount);
    onChange(nextCount);
  }

  function renderStepButton(icon, buttonLabel, nextCount) {
    const isDisabled = nextCount < 0 || nextCount > MAX_COMPANION_COUNT;
    return (
      <IconButton
        icon={icon}
        label={buttonLabel}
        color={isDisabled ? colors.placeholder : colors.highlight}
        disabled={isDisabled}
        style={styles.stepButton}
        onPress={() => changeCount(nextCount)}
      />
    );
  }

  return (
    <FieldFrame ref={frameRef} label={label}>
      <InputBox>
        <AppText aria-live="polite" style={styles.count}>
          {count === 0 ? t('tripEditor.alone') : t('tripEditor.companionCount', { count })}
        </AppText>
        {renderStepButton('remove', t('tripEditor.removeCompanion'), count - 1)}
        {renderStepButton('add', t('tripEditor.addCompanion'), count + 1)}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, paddingHorizontal: 2 },
  stepButton: { marginLeft: spacing.sm, marginRight: -spacing.sm },
});
