// A record stores the id of a picked option, or else the text that the user typed.

/** Returns the option whose id, Japanese or English text is `value`. */
export function findOption(options, value) {
  const lowerCaseValue = value?.toLowerCase();
  return options.find(
    ({ id, ja, translations }) =>
      id === value || ja === value || translations.en.toLowerCase() === lowerCaseValue,
  );
}

/** Returns the text of a `{ ja, translations }` record in a card language or in `ja`. */
export function getTranslation(record, languageCode) {
  return languageCode === 'ja' ? record.ja : record.translations[languageCode];
}
