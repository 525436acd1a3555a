import { View } from 'react-native';

import { colors } from '../../styles/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A sheet that picks one of `options`: `{ value, label }` plus any other ListRow props. */
export function OptionSheet({ title, options, selectedValue, onSelect, onDismiss }) {
  function selectOption(value) {
    onDismiss();
    onSelect(value);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup">
        {options.map(({ value, label, ...rowProps }) => (
          <ListRow
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            title={label}
            trailing={
              value === selectedValue && (
                <Icon name="checkmark-circle" size={24} color={colors.accent} />
              )
            }
            onPress={() => selectOption(value)}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
