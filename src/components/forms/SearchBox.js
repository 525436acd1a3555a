import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TextBox } from './TextBox';

export function SearchBox({ onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current.clear();
    handleChangeText('');
  }

  return (
    <TextBox
      ref={inputRef}
      role="searchbox"
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        hasText && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color={colors.supportingText}
            backgroundColor="transparent"
            style={styles.clearButton}
            onPress={clearText}
          />
        )
      }
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.sm },
});
