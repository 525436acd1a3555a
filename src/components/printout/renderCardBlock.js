import { omitRepeatedTranslations } from '../../domain/cards/cardModel';
import { html } from '../../utils/html';
import { renderBlank, renderText } from './renderText';

const BLOCK_ICONS = {
  alert: html`<svg viewBox="0 0 24 24"><path d="M12 3 2 21h20ZM12 10v4.5M12 18v.1" /></svg>`,
  item: html`<svg viewBox="0 0 24 24">
    <circle cx="12" cy="12" r="10" />
    <path d="m5 5 14 14" />
  </svg>`,
};

function renderLine(line, t) {
  if (line.role === 'missing') return renderBlank(t(`cards.fields.${line.fieldRef.name}`));
  return [
    renderText(line.role, line.text, line.languageCode),
    line.isUnreadable && renderBlank(t('printout.rewriteUnreadable')),
  ];
}

/** Renders one block of the card model, with its English and Japanese lines. */
export function renderCardBlock({ type, label, lines, isSevere }, t) {
  const labelParts = omitRepeatedTranslations(label).map(
    (line) => html`<span lang="${line.languageCode}">${line.text}</span> `,
  );
  const lineParts = omitRepeatedTranslations(lines).map((line) => renderLine(line, t));

  return html`
    <div class="block ${type} ${isSevere && 'severe'}">
      ${BLOCK_ICONS[type]}
      <div class="block-text">
        ${label.length > 0 && html`<p class="label">${labelParts}</p>`}
        <div class="lines">${lineParts}</div>
      </div>
    </div>
  `;
}
