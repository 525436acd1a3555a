import { useTranslation } from 'react-i18next';

import { getCurrency } from '../../data/currencies';
import { convertAmount } from '../../domain/currency/convertAmount';
import { getCurrencyPair } from '../../store/converterStore';
import { ValueTile, ValueTileRow } from '../tools/ValueTile';
import { formatPrice } from './formatPrice';

/** Three round amounts with their results. Pressing one enters it. */
export function ReferenceAmounts({ conversion, onSelect }) {
  const { t } = useTranslation();
  const [inputCode, resultCode] = getCurrencyPair(conversion);

  return (
    <ValueTileRow>
      {getCurrency(inputCode).referenceAmounts.map((amount) => (
        <ValueTile
          key={amount}
          label={formatPrice(amount, inputCode, t)}
          value={formatPrice(convertAmount(amount, conversion), resultCode, t)}
          valueVariant="smallStrong"
          onPress={() => onSelect(amount)}
        />
      ))}
    </ValueTileRow>
  );
}
