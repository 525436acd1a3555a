import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles/tokens';

const MIN_WIDTH_FOR_CONTROL_LABELS = 375;
const RAIL_WIDTH = sizes.touchTarget + spacing.md;
const HERO_HEIGHT_FRACTIONS = { portrait: 0.24, landscape: 0.36 };

/** Derives Show Mode's layout from the window, since tablets ignore orientation locks. */
export function useShowModeLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const textWidth =
    width - insets.left - insets.right - 2 * spacing.xl - (isLandscape ? 2 * RAIL_WIDTH : 0);
  const heroHeight = height * HERO_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];

  return {
    isLandscape,
    areControlsIconOnly: isLandscape || width / fontScale < MIN_WIDTH_FOR_CONTROL_LABELS,
    heroArea: { width: textWidth / fontScale, height: heroHeight / fontScale },
  };
}
