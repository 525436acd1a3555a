import { getCountry } from '../../data/countries';
import { groupItems } from '../../utils/groupItems';
import { hasRestriction } from '../allergy/severity';
import { buildBooklet } from '../booklet/buildBooklet';
import { buildAllergyCard } from '../cards/buildAllergyCard';
import { buildCards } from '../cards/buildCards';
import { buildPassportHelpCards, buildUrgentHelpCards } from '../cards/buildHelpCard';
import { getRowCountryCode } from '../trips/tripCountries';
import { buildWalletCard } from './buildWalletCard';
import { filterCardLines } from './filterCardLines';

function listCountryCodes(trip) {
  const rowCodes = [...trip.stays, ...trip.places].map((row) => getRowCountryCode(trip, row));
  return [...new Set([trip.destinationCode, ...rowCodes])];
}

/**
 * Returns one `{ languageCode, countryCode }` for each language of `countryCodes`. Every card
 * includes English, so English counts only where it is a country's first language.
 */
function listLocales(countryCodes) {
  const locales = countryCodes.flatMap((countryCode) =>
    getCountry(countryCode)
      .languages.filter((languageCode, index) => index === 0 || languageCode !== 'en')
      .map((languageCode) => ({ languageCode, countryCode })),
  );
  const localesByLanguage = groupItems(locales, (locale) => locale.languageCode);
  return [...localesByLanguage.values()].map(([firstLocale]) => firstLocale);
}

// Each language has a card of its own, so no card repeats the other languages of its country.
function buildAllergyCards(trip, locales) {
  return trip.dietProfiles.filter(hasRestriction).flatMap((profile) =>
    locales.map(({ languageCode, countryCode }) => {
      const card = buildAllergyCard(trip, profile, languageCode, countryCode);
      return filterCardLines(
        card,
        (line) => line.role !== 'translation' || line.languageCode === 'en',
      );
    }),
  );
}

/** Collects everything that the printout of `trip` shows. `cards` excludes the allergy cards. */
export function buildPaperCopy(trip) {
  const countryCodes = listCountryCodes(trip);
  const allergyCards = buildAllergyCards(trip, listLocales(countryCodes));

  return {
    trip,
    countryCodes,
    booklet: buildBooklet(trip),
    cards: buildCards(trip).filter((card) => card.type !== 'allergy'),
    helpCards: countryCodes.flatMap((countryCode) => [
      ...buildUrgentHelpCards(trip, countryCode),
      ...buildPassportHelpCards(countryCode),
    ]),
    allergyCards,
    walletCards: allergyCards.map(buildWalletCard),
  };
}

/** Counts the empty and the unreadable fields. A field that is on several cards counts once. */
export function countBlankFields({ cards, allergyCards }) {
  const fieldRefs = [...cards, ...allergyCards].flatMap((card) => [
    ...card.missingFields,
    ...card.unreadableFields,
  ]);
  return new Set(fieldRefs.map(({ collection, rowId, field }) => `${collection}:${rowId}:${field}`))
    .size;
}

/** `tabifuda-south-korea-2027-05-03.pdf` */
export function formatPdfFileName({ destinationCode, startDate }) {
  const countryName = getCountry(destinationCode).nameEn.toLowerCase().replaceAll(' ', '-');
  return `tabifuda-${countryName}-${startDate}.pdf`;
}
