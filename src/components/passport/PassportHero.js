import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { cardColors, colors, getOutline, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ILLUSTRATION_HEIGHT_FRACTION = 0.26;

function BookletIllustration({ size }) {
  return (
    <Svg width={size} height={size} viewBox="-110 -110 220 220">
      <Defs>
        <RadialGradient id="passportGlow">
          <Stop offset="0.3" stopColor={colors.accent} stopOpacity={0.28} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={110} fill="url(#passportGlow)" />
      <Rect
        x={-48}
        y={-70}
        width={104}
        height={142}
        rx={10}
        fill={cardColors.control}
        transform="rotate(3)"
      />
      <G transform="rotate(-6)">
        <Rect x={-56} y={-75} width={108} height={150} rx={11} fill={cardColors.severe} />
        <Path d="M-46 -75V75" stroke={getOutline(colors.screen)} strokeWidth={2} />
        <G
          fill="none"
          stroke={colors.highlight}
          strokeWidth={2}
          strokeLinecap="round"
          transform="translate(3 0)"
        >
          <Circle r={25} />
          <Ellipse rx={11} ry={25} />
          <Path d="M-23 -9H23M-23 9H23" />
          <Path d="M-20 -50H20M-24 44H24M-14 55H14" strokeWidth={4} />
        </G>
      </G>
    </Svg>
  );
}

/** A drawn passport with a `badgeIcon`, above a title and a message. */
export function PassportHero({ badgeIcon, title, message }) {
  const size = useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION;

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <BookletIllustration size={size} />
        <View style={[styles.badge, { width: size / 4, height: size / 4 }]}>
          <Icon name={badgeIcon} size={size / 9} color={colors.onAccent} />
        </View>
      </View>
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      <AppText variant="small" color={colors.supportingText} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  badge: {
    position: 'absolute',
    right: '11%',
    bottom: '9%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.screen,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
