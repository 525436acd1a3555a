import { StyleSheet } from 'react-native';

import { useShowModeLayout } from '../../hooks/useShowModeLayout';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { CardLine } from '../cards/CardLine';
import { Touchable } from '../common/Touchable';

const LINE_SIZES = { primary: 22 };

/** A large tappable reply on a phrase card. */
export function ReplyOption({ lines, isGlossVisible, isSelected, ...pressableProps }) {
  const { isHeightCompact } = useShowModeLayout();
  const visibilityByRole = {
    primary: true,
    // Without the English lines more replies fit, and one below the fold is rarely chosen.
    translation: !isHeightCompact,
    gloss: isGlossVisible,
  };
  const visibleLines = lines.filter((line) => visibilityByRole[line.role]);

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
          sizes={LINE_SIZES}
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
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: cardColors.divider,
    borderRadius: radii.input,
    backgroundColor: cardColors.control,
  },
  selected: { borderColor: cardColors.text, backgroundColor: cardColors.text },
});
