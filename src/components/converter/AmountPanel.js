import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import { convertAmount } from '../../domain/currency/convertAmount';
import { getCurrencyPair } from '../../store/converterStore';
import { colors, sizes, spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';
import { AmountRow } from './AmountRow';

/** The typed amount above its result. `conversion` is `{ currencyCode, isFromJpy, jpyPerUnit }`. */
export function AmountPanel({ store, conversion, onOpenPicker }) {
  const { t } = useTranslation();
  const swapDirection = useStore(store, (state) => state.swapDirection);
  const [inputCode, resultCode] = getCurrencyPair(conversion);

  return (
    <Panel style={styles.panel}>
      <AmountRow
        store={store}
        selectAmount={(state) => state.entry}
        currencyCode={inputCode}
        onOpenPicker={onOpenPicker}
      />
      <View style={styles.swapRow}>
        <Divider style={styles.divider} />
        <IconButton
          icon="swap-vertical"
          label={t('converter.swap')}
          color={colors.accent}
          backgroundColor={colors.input}
          onPress={swapDirection}
        />
        <Divider style={styles.divider} />
      </View>
      <AmountRow
        store={store}
        selectAmount={(state) => convertAmount(state.entry, conversion)}
        currencyCode={resultCode}
        color={colors.highlight}
        onOpenPicker={onOpenPicker}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingVertical: spacing.xs },
  swapRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.md - sizes.touchTarget / 2,
    pointerEvents: 'box-none',
  },
  divider: { flex: 1 },
});
