/** Returns the name of a bundled record with `nameJa` and `nameEn` in the interface `language`. */
export function getInterfaceName(record, language) {
  return language === 'ja' ? record.nameJa : record.nameEn;
}
