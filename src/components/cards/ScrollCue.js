import { StyleSheet, View } from 'react-native';

import { getScrollHint } from '../../domain/cards/commonText';
import { cardColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const SCROLL_CUE_HEIGHT = sizes.touchTarget + spacing.xs;

/**
 * The lower edge of a card that continues, in the card's language. It counts the foods among
 * `blocksBelow`, and is red while any of them is life-threatening.
 */
export function ScrollCue({ languageCode, blocksBelow, onPress }) {
  const foodCount = blocksBelow.filter((block) => block.type === 'item').length;
  const isSevere = blocksBelow.some((block) => block.isSevere);
  const textProps = { variant: 'strong', color: cardColors.onSevere, maxFontSizeMultiplier: 1.2 };

  return (
    <View style={styles.edge}>
      <Touchable style={[styles.cue, isSevere && styles.severe]} onPress={onPress}>
        <Icon name="arrow-down" size={18} color={cardColors.onSevere} />
        <AppText {...textProps} languageCode={languageCode}>
          {getScrollHint(languageCode)}
        </AppText>
        {foodCount > 0 && (
          <>
            <Icon name="ban" color={cardColors.onSevere} style={styles.foodIcon} />
            <AppText {...textProps}>{`+${foodCount}`}</AppText>
          </>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque from side to side, so that no line is left half readable beside the cue.
  edge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: SCROLL_CUE_HEIGHT,
    paddingHorizontal: spacing.xl,
    backgroundColor: cardColors.background,
  },
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: cardColors.label,
  },
  severe: { backgroundColor: cardColors.severe },
  foodIcon: { marginLeft: spacing.sm },
});
