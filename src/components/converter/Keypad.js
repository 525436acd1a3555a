import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];

/** The amount keypad. Without `hasDecimalPoint` it has a `000` key in place of the point. */
export function Keypad({ hasDecimalPoint, onPressKey, onClear }) {
  const { t } = useTranslation();
  const rows = [...DIGIT_ROWS, [hasDecimalPoint ? '.' : '000', '0', 'backspace']];
  const labelsByKey = { '.': t('converter.decimalPoint'), backspace: t('converter.backspace') };

  return (
    <View style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labelsByKey[key] ?? key}
              style={styles.key}
              onPress={() => onPressKey(key)}
              onLongPress={key === 'backspace' ? onClear : undefined}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} color={colors.text} />
              ) : (
                <AppText fontSize={28} maxFontSizeMultiplier={1}>
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 3,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
});
