import { PAPER } from '../../config/paper';
import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { countTripDays } from '../../domain/trips/durations';
import { getTripTitle } from '../../domain/trips/getTripTitle';
import { PRINT_CARD_STYLES } from '../../styles/printCardStyles';
import { PRINT_PAGE_STYLES } from '../../styles/printPageStyles';
import { formatDateRange, formatDateWithYear } from '../../utils/formatDates';
import { html, TrustedHtml } from '../../utils/html';
import { renderBookletRows } from './renderBooklet';
import { renderCardRows } from './renderCards';
import { renderEmergencyContacts } from './renderEmergencyContacts';
import { renderSection } from './renderSection';
import { renderWalletCard } from './renderWalletCard';

const STYLE_ELEMENT = new TrustedHtml(
  `<style>@page { size: A4; margin: ${PAPER.margin}pt; }${PRINT_PAGE_STYLES}${PRINT_CARD_STYLES}</style>`,
);

function renderDocumentHeader({ trip, countryCodes }, today, { t, language }) {
  const details = [
    formatDateRange(trip.startDate, trip.endDate, language),
    t('common.dayCount', { count: countTripDays(trip) }),
    ...countryCodes.map((code) => getInterfaceName(getCountry(code), language)),
  ];

  return html`
    <header class="document-header">
      <div>
        <h1>${getTripTitle(trip, language)}</h1>
        <p>${details.join(t('common.separator'))}</p>
      </div>
      <div class="imprint">
        <p class="app-name">${t('common.appName')}</p>
        <p>${t('printout.createdOn', { date: formatDateWithYear(today, language) })}</p>
      </div>
    </header>
  `;
}

/** Returns the HTML document of `paperCopy`, with its headings in the language of `i18n`. */
export function renderPrintout(paperCopy, today, i18n) {
  const { t, language } = i18n;
  const { trip, countryCodes, booklet, cards, helpCards, allergyCards, walletCards } = paperCopy;
  const rowsBySection = {
    emergency: countryCodes.map((countryCode) => renderEmergencyContacts(countryCode, i18n)),
    booklet: renderBookletRows(booklet, trip, i18n),
    cards: renderCardRows(cards, i18n),
    allergyCards: renderCardRows(allergyCards, i18n),
    helpCards: renderCardRows(helpCards, i18n),
    walletCards: walletCards.map((walletCard) => renderWalletCard(walletCard, i18n)),
  };
  const sections = Object.entries(rowsBySection).map(([name, rows]) =>
    renderSection({ title: t(`printout.titles.${name}`), hint: t(`printout.hints.${name}`), rows }),
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getTripTitle(trip, language)}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${renderDocumentHeader(paperCopy, today, i18n)}${sections}
      </body>
    </html>`.source;
}
