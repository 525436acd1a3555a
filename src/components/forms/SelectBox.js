import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { InputBox } from './InputBox';

/** A button shaped like an input that shows `valueText` and opens a picker. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  leading,
  trailing = <Icon name="chevron-down" size={18} />,
  isOpen,
  hasError,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.select');

  return (
    <Touchable aria-label={`${label}: ${text}`} {...pressableProps}>
      <InputBox isFocused={isOpen} hasError={hasError}>
        {leading}
        <AppText color={valueText ? colors.text : colors.placeholder} style={styles.text}>
          {text}
        </AppText>
        {trailing}
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
