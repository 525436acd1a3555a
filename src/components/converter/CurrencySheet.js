import { useTranslation } from 'react-i18next';

import { getCountry } from '../../data/countries';
import { FOREIGN_CURRENCY_CODES, getCurrency } from '../../data/currencies';
import { getInterfaceName } from '../../data/getInterfaceName';
import { sortBy } from '../../utils/sortBy';
import { Flag } from '../common/Flag';
import { OptionSheet } from '../common/OptionSheet';

/** Picks one of the foreign currencies. That of `countryCode`, which may be null, comes first. */
export function CurrencySheet({ countryCode, ...sheetProps }) {
  const { t, i18n } = useTranslation();
  const country = getCountry(countryCode);
  const isLocal = (currencyCode) => currencyCode === country?.currency;
  const options = sortBy(FOREIGN_CURRENCY_CODES, (code) => (isLocal(code) ? 0 : 1))
    .map(getCurrency)
    .map((currency) => ({
      value: currency.code,
      label: getInterfaceName(currency, i18n.language),
      subtitle: isLocal(currency.code)
        ? t('converter.currencyInCountry', {
            currency: currency.code,
            country: getInterfaceName(country, i18n.language),
          })
        : currency.code,
      leading: <Flag countryCode={currency.flagCode} size={32} />,
    }));

  return <OptionSheet title={t('converter.currency')} options={options} {...sheetProps} />;
}
