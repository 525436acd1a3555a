import { getCurrency, HOME_CURRENCY_CODE } from '../../data/currencies';
import { groupDigits } from '../../domain/currency/groupDigits';

/** Returns `₩1,000`, or for yen `122円` or `122 JPY`, since ¥ is also the sign of the yuan. */
export function formatPrice(amount, currencyCode, t) {
  return currencyCode === HOME_CURRENCY_CODE
    ? t('converter.yenAmount', { amount: groupDigits(amount) })
    : `${getCurrency(currencyCode).symbol}${groupDigits(amount)}`;
}
