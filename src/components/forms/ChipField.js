import { StyleSheet, View } from 'react-native';

import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { FieldFrame } from './FieldFrame';

/**
 * A form's single choice among a few `options`: `{ value, label }` plus any other Chip props.
 * A press calls `onSelect(value, previousValue)`.
 */
export function ChipField({ name, label, hint, options, onSelect }) {
  const {
    value: selectedValue,
    errorMessage,
    frameRef,
    commitValue,
  } = useFormField({ name, label });

  function selectOption(value) {
    commitValue(value);
    onSelect?.(value, selectedValue);
  }

  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={errorMessage} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={value === selectedValue}
            style={styles.chip}
            onPress={() => selectOption(value)}
            {...chipProps}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
});
