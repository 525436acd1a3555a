import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import labels from '../../data/passportLabels.json';
import { formatPassportField } from '../../domain/passport/buildPassportCard';
import { cardColors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const ROSETTE_ANGLES = Array.from({ length: 18 }, (_, index) => index * 10);
const FIELD_ROWS = [
  { names: ['number'], fontSize: 30 },
  { names: ['surname', 'givenNames'], fontSize: 19 },
  { names: ['nationality', 'birthDate'], fontSize: 15 },
  { names: ['issueDate', 'expiryDate'], fontSize: 15 },
  { names: ['authority'], fontSize: 14 },
];

function Rosette() {
  return (
    <View aria-hidden style={styles.rosette}>
      <Svg width={190} height={190} viewBox="-96 -96 192 192">
        {ROSETTE_ANGLES.map((angle) => (
          <Ellipse
            key={angle}
            rx={95}
            ry={38}
            fill="none"
            stroke={cardColors.divider}
            strokeWidth={0.5}
            transform={`rotate(${angle})`}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The passport's `fields` as an ivory data page. */
export function PassportPage({ fields, onPress }) {
  const { t, i18n } = useTranslation();

  return (
    <Touchable accessibilityHint={t('passport.show')} style={styles.page} onPress={onPress}>
      <Rosette />
      <View style={styles.band}>
        <AppText variant="smallStrong" color={cardColors.background} style={styles.bandTitle}>
          {t('passport.pageTitle')}
        </AppText>
        <Tag
          label={t('passport.copyTag')}
          color={cardColors.severe}
          backgroundColor={cardColors.background}
        />
      </View>
      <View style={styles.fields}>
        {FIELD_ROWS.map(({ names, fontSize }) => (
          <View key={names[0]} style={styles.row}>
            {names.map((name) => (
              <View key={name} style={styles.field}>
                <AppText variant="caption" fontSize={12} color={cardColors.label}>
                  {labels[name][i18n.language]}
                </AppText>
                <AppText
                  variant="strong"
                  fontSize={fontSize}
                  color={cardColors.text}
                  maxFontSizeMultiplier={1.5}
                >
                  {formatPassportField(fields, name, i18n.language) ?? '—'}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: cardColors.background },
  rosette: { position: 'absolute', top: -spacing.lg, right: -spacing.xxxl * 1.5 },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: cardColors.severe,
  },
  bandTitle: { letterSpacing: 2 },
  fields: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  field: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
