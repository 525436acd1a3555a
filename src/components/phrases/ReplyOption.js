import { StyleSheet, useWindowDimensions } from 'react-native';

import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { CardLine } from '../cards/CardLine';
import { Touchable } from '../common/Touchable';

const REPLY_FONT_SIZE = 22;
// A lower window drops the English lines, because a reply below the fold is rarely chosen.
const MIN_HEIGHT_FOR_TRANSLATION = 700;

/** A large tappable reply on a phrase card. */
export function ReplyOption({ lines, isGlossVisible, isSelected, ...pressableProps }) {
  const { height } = useWindowDimensions();
  const visibilityByRole = {
    primary: true,
    translation: height >= MIN_HEIGHT_FOR_TRANSLATION,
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
