import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../common/Touchable';
import { SelectedValue } from './SelectedValue';

/**
 * A button shaped like an input that shows `valueText` and opens a picker. Without `onPress`, an
 * ancestor handles the press. The other props are those of SelectedValue.
 */
export function SelectBox({ label, style, onPress, onAccessibilityTap, ...valueProps }) {
  const { t } = useTranslation();
  const text = valueProps.valueText ?? valueProps.placeholder ?? t('common.select');
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role="button"
      aria-label={`${label}: ${text}`}
      style={style}
      onPress={onPress}
      onAccessibilityTap={onAccessibilityTap}
    >
      <SelectedValue {...valueProps} />
    </Container>
  );
}
