import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { illustration } from '../../styles/illustration';
import { cardColors, colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Glow } from './Glow';

const FAN_WIDTH = 390;
const FAN_HEIGHT = 270;
// The height of everything else on the empty Home, which must fit without scrolling.
const RESERVED_HEIGHT = 500;
const MIN_SCALE = 0.45;
const ILLUSTRATION_TEXT_PROPS = { 'aria-hidden': true, maxFontSizeMultiplier: 1 };

function SampleCard({ icon, title, languageCode, caption, fontSize = 22, style }) {
  return (
    <View style={[styles.card, style]}>
      <Icon name={icon} size={26} color={cardColors.label} style={styles.icon} />
      <AppText
        variant="title"
        fontSize={fontSize}
        color={cardColors.text}
        languageCode={languageCode}
        {...ILLUSTRATION_TEXT_PROPS}
      >
        {title}
      </AppText>
      <AppText
        variant="small"
        color={cardColors.supportingText}
        languageCode="en"
        {...ILLUSTRATION_TEXT_PROPS}
      >
        {caption}
      </AppText>
      <View style={[styles.line, styles.longLine]} />
      <View style={styles.line} />
    </View>
  );
}

/** The illustration of three fanned cards, scaled down for a small screen or large text. */
export function CardFan() {
  const { width, height, fontScale } = useWindowDimensions();
  const heightScale = Math.max((height - RESERVED_HEIGHT * fontScale) / FAN_HEIGHT, MIN_SCALE);
  const scale = Math.min(1, width / FAN_WIDTH, heightScale);

  return (
    <View aria-hidden style={[styles.frame, { height: FAN_HEIGHT * scale }]}>
      <View style={styles.glow}>
        <Glow centerX={50} centerY={50} radius={50} opacity={0.3} />
      </View>
      <View style={{ transform: [{ scale }] }}>
        <SampleCard
          icon="bed"
          title="Hôtel"
          languageCode="fr"
          caption="Check-in"
          style={styles.leftCard}
        />
        <SampleCard
          icon="car"
          title="机场"
          languageCode="zh-Hans"
          caption="Airport"
          style={styles.rightCard}
        />
        <SampleCard
          icon="airplane"
          title="7 days"
          languageCode="en"
          caption="Sightseeing"
          fontSize={28}
          style={styles.frontCard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  glow: {
    position: 'absolute',
    top: '-20%',
    bottom: '-20%',
    left: -spacing.lg,
    right: -spacing.lg,
  },
  card: {
    width: 158,
    height: 206,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderRadius: radii.panel,
    boxShadow: illustration.cardShadow,
  },
  leftCard: {
    position: 'absolute',
    backgroundColor: illustration.backCard,
    transform: [{ translateX: -86 }, { translateY: 32 }, { rotate: '-11deg' }],
  },
  rightCard: {
    position: 'absolute',
    alignItems: 'flex-end',
    backgroundColor: colors.highlight,
    transform: [{ translateX: 86 }, { translateY: 32 }, { rotate: '11deg' }],
  },
  frontCard: { marginBottom: 44, backgroundColor: cardColors.background },
  icon: { marginBottom: 'auto' },
  line: {
    width: '60%',
    height: 6,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: illustration.textLine,
  },
  longLine: { width: '100%', marginTop: spacing.xl },
});
