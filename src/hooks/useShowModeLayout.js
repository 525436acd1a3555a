import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles/tokens';

/** Card text starts large, so it follows the system text size only this far. */
export const MAX_CARD_FONT_SCALE = 1.5;

const MIN_WIDTH_FOR_CONTROL_LABELS = 375;
const MIN_REGULAR_CARD_HEIGHT = 560;
const RAIL_WIDTH = sizes.touchTarget + spacing.md;
const BAR_HEIGHT = sizes.touchTarget + spacing.lg;

/**
 * Derives Show Mode's layout from the window, since tablets ignore orientation locks.
 * `cardArea` is the space between the controls, divided by the scale of card text.
 */
export function useShowModeLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const cardFontScale = Math.min(fontScale, MAX_CARD_FONT_SCALE);
  const cardWidth =
    width - insets.left - insets.right - 2 * spacing.xl - (isLandscape ? 2 * RAIL_WIDTH : 0);
  const cardHeight = height - insets.top - insets.bottom - (isLandscape ? 0 : 2 * BAR_HEIGHT);
  const cardArea = { width: cardWidth / cardFontScale, height: cardHeight / cardFontScale };

  return {
    isLandscape,
    isHeightCompact: cardArea.height < MIN_REGULAR_CARD_HEIGHT,
    areControlsIconOnly: isLandscape || width / fontScale < MIN_WIDTH_FOR_CONTROL_LABELS,
    cardArea,
  };
}
