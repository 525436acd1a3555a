import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { html } from '../../utils/html';
import { joinParts } from '../../utils/formatText';
import { describeDietProfile } from '../allergy/describeDietProfile';
import { renderCardBlock } from './renderCardBlock';

/** A card with a hero line and no alert shares its row with another. Other cards take a whole row. */
function isWideCard(card) {
  const blockTypes = card.blocks.map((block) => block.type);
  return blockTypes.includes('alert') || !blockTypes.includes('hero');
}

// Neighbouring cards may differ only in their person, or in their country's emergency number.
function renderCardHeader({ type, ref, row, countryCode, languageCode }, i18n) {
  const { t, language } = i18n;
  const details = [
    row?.personType && describeDietProfile(row, i18n).title,
    type === 'help' && getInterfaceName(getCountry(countryCode), language),
    getInterfaceName(getLanguage(languageCode), language),
  ];

  return html`
    <header class="card-header">
      <h3>${t(type === 'help' ? `helpCards.topics.${ref.topic}` : `cards.kinds.${ref.kind}`)}</h3>
      <p>${joinParts(details, t('common.separator'))}</p>
    </header>
  `;
}

function renderCard(card, i18n) {
  return html`
    <article class="card ${card.type}">
      ${renderCardHeader(card, i18n)}
      <div class="card-body">${card.blocks.map((block) => renderCardBlock(block, i18n.t))}</div>
    </article>
  `;
}

function groupIntoRows(cards) {
  const rows = [];
  for (const card of cards) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && !isWideCard(lastRow[0]) && !isWideCard(card)) lastRow.push(card);
    else rows.push([card]);
  }
  return rows;
}

export function renderCardRows(cards, i18n) {
  return groupIntoRows(cards).map(
    (row) => html`
      <div class="unbroken">
        <div class="card-row">${row.map((card) => renderCard(card, i18n))}</div>
      </div>
    `,
  );
}
