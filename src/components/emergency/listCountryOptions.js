import { COUNTRY_CODES, getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { Flag } from '../common/Flag';

/** Returns every destination as an option of OptionSheet, named in the interface `language`. */
export function listCountryOptions(language) {
  return COUNTRY_CODES.map((code) => ({
    value: code,
    label: getInterfaceName(getCountry(code), language),
    leading: <Flag countryCode={code} size={28} />,
  }));
}
