import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { InputBox } from './InputBox';

/** The input-shaped box that shows a picker's `valueText`. It takes no touches itself. */
export function SelectedValue({
  valueText,
  placeholder,
  leading,
  trailing = <Icon name="chevron-down" size={18} />,
  isOpen,
  hasError,
}) {
  const { t } = useTranslation();

  return (
    <InputBox isFocused={isOpen} hasError={hasError}>
      {leading}
      <AppText color={valueText ? colors.text : colors.placeholder} style={styles.text}>
        {valueText ?? placeholder ?? t('common.select')}
      </AppText>
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingHorizontal: 2, paddingVertical: spacing.sm },
});
