import { StyleSheet } from 'react-native';

import { cardColors, radii, spacing } from '../../styles/tokens';
import { CardLine } from '../cards/CardLine';
import { Touchable } from '../common/Touchable';

const REPLY_FONT_SIZE = 22;

/** A large tappable reply on a phrase card. */
export function ReplyOption({ lines, isGlossVisible, isSelected, ...pressableProps }) {
  const visibleLines = lines.filter((line) => isGlossVisible || line.role !== 'gloss');

  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      {...pressableProps}
    >
      {visibleLines.map((line) => (
        <CardLine
          key={line.role}
          line={line}
          primaryFontSize={REPLY_FONT_SIZE}
          color={isSelected ? cardColors.background : undefined}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 132,
    maxWidth: '100%',
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: cardColors.divider,
    borderRadius: radii.input,
    backgroundColor: cardColors.control,
  },
  selected: { borderColor: cardColors.text, backgroundColor: cardColors.text },
});
