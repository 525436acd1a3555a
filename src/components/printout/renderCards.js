import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { html } from '../../utils/html';
import { renderCardBlock } from './renderCardBlock';

/** A card with a hero line and no alert shares its row with another. Other cards take a whole row. */
function isWideCard(card) {
  const blockTypes = card.blocks.map((block) => block.type);
  return blockTypes.includes('alert') || !blockTypes.includes('hero');
}

function getCardTitle({ type, ref }, t) {
  return t(type === 'help' ? `helpCards.topics.${ref.topic}` : `cards.kinds.${ref.kind}`);
}

function renderCard(card, { t, language }) {
  return html`
    <article class="card ${card.type}">
      <header class="card-header">
        <h3>${getCardTitle(card, t)}</h3>
        <p>${getInterfaceName(getLanguage(card.languageCode), language)}</p>
      </header>
      <div class="card-body">${card.blocks.map((block) => renderCardBlock(block, t))}</div>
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
