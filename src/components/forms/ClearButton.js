import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';

/** Empties the optional picker field named `label`. */
export function ClearButton({ label, onPress }) {
  const { t } = useTranslation();

  return (
    <Button
      isCompact
      variant="plain"
      icon="close"
      label={t('common.clearField', { label })}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', maxWidth: '100%', marginVertical: -spacing.xs },
});
