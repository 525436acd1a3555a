import { filterCardLines } from './filterCardLines';

/**
 * Splits `allergyCard` by language into the `front` and `back` of a folded card. The back is in
 * English, or in Japanese when the front is English. Both keep every block and all typed text.
 */
export function buildWalletCard(allergyCard) {
  const backLanguageCode = allergyCard.languageCode === 'en' ? 'ja' : 'en';

  return {
    languageCode: allergyCard.languageCode,
    front: filterCardLines(allergyCard, ({ role }) => role !== 'translation' && role !== 'gloss'),
    back: filterCardLines(
      { ...allergyCard, languageCode: backLanguageCode },
      (line) => !line.isBundled || line.languageCode === backLanguageCode,
    ),
  };
}
