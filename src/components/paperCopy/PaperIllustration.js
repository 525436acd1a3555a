import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, getOutline } from '../../styles/tokens';

function Page({ transform, outlineColor = colors.strongBorder, children }) {
  return (
    <G
      transform={transform}
      fill="none"
      stroke={colors.placeholder}
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Rect
        width={84}
        height={116}
        rx={8}
        fill={colors.input}
        stroke={outlineColor}
        strokeWidth={1}
      />
      {children}
    </G>
  );
}

/** Three pages of the printout: cards, a wallet card and the booklet. */
export function PaperIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={264} height={140}>
        <Page transform="translate(4 24) rotate(-9)">
          <Rect x={11} y={13} width={60} height={40} rx={5} strokeWidth={1} />
          <Rect x={11} y={62} width={60} height={40} rx={5} strokeWidth={1} />
          <Path d="M20 28h34M20 77h28" stroke={colors.text} strokeWidth={4} />
          <Path d="M19 39h42M19 88h38" />
        </Page>
        <Page transform="translate(177 11) rotate(9)">
          <Rect x={13} y={13} width={60} height={40} strokeWidth={1} strokeDasharray="3 4" />
          <Circle cx={30} cy={33} r={8} stroke={colors.danger} />
          <Path d="m24.5 27.5 11 11" stroke={colors.danger} />
          <Path d="M46 29h19M46 37h13M14 70h56M14 82h48M14 94h52" />
        </Page>
        <Page transform="translate(90 2)" outlineColor={getOutline(colors.accent)}>
          <Path d="M14 18h40" stroke={colors.highlight} strokeWidth={6} />
          <Path d="M13 40h8M13 64h8M13 88h8" stroke={colors.accent} strokeWidth={4} />
          <Path d="M31 40h40M31 64h32M31 88h38" stroke={colors.text} strokeWidth={3} />
          <Path d="M31 49h26M31 73h38M31 97h22" />
        </Page>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});
