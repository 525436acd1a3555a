import { getLanguage } from '../../data/languages';
import { getFoodName } from '../../domain/allergy/foodNames';
import { listRestrictionNames } from '../../domain/allergy/severity';
import { html } from '../../utils/html';
import { renderCardBlock } from './renderCardBlock';
import { renderText } from './renderText';

// A side with up to this many blocks and characters has room for larger type.
const SHORT_CARD_LIMITS = { blockCount: 5, characterCount: 220 };

function isShortCard({ blocks }) {
  const text = blocks.flatMap((block) => block.lines.map((line) => line.text)).join('');
  return (
    blocks.length <= SHORT_CARD_LIMITS.blockCount && text.length <= SHORT_CARD_LIMITS.characterCount
  );
}

// Once the card is cut out, this Japanese line is how the traveller tells it from the others.
function renderSummary({ languageCode, row: profile }) {
  const names = listRestrictionNames(profile, (food) => getFoodName(food, 'ja'));
  return renderText(
    'wallet-summary',
    `${getLanguage(languageCode).nameJa}：${names.join('、')}`,
    'ja',
  );
}

export function renderWalletCard({ front, back }, { t }) {
  const renderBlocks = (side) => side.blocks.map((block) => renderCardBlock(block, t));

  return html`
    <div class="unbroken">
      <article class="wallet-card ${[front, back].every(isShortCard) && 'short'}">
        <div class="wallet-side ${front.languageCode}">
          <div>${renderBlocks(front)}</div>
        </div>
        <div class="wallet-side">
          <div>${renderBlocks(back)}</div>
          ${back.languageCode !== 'ja' && renderSummary(front)}
        </div>
      </article>
    </div>
  `;
}
