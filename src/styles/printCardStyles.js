import { printColors } from './printColors';

const { text, supportingText, label, severe, onSevere, rule, fill } = printColors;

/**
 * CSS of the printed cards; class names follow the card model's types and line roles. A side of
 * a wallet card has the size of a bank card as its minimum, and grows so that nothing is clipped.
 */
export const PRINT_CARD_STYLES = `
.card-row { display: flex; gap: 3mm; padding-top: 3mm; }
.card { flex: 1; min-width: 0; border: 1pt solid; border-radius: 3mm; }
.card-header { display: flex; justify-content: space-between; gap: 3mm; padding: 1.2mm 4mm; border-radius: 3mm 3mm 0 0; background: ${fill}; font-size: 7.5pt; }
.card-header h3 { flex: none; font-size: inherit; }
.card-body { padding: 0.5mm 4mm 1.5mm; }
:is(.immigration, .checkIn, .destination:only-child) .card-body { display: grid; grid-template-columns: repeat(3, minmax(45mm, auto)); column-gap: 4mm; }

.block { display: flex; align-items: center; gap: 2.5mm; padding: 1.1mm 0; break-inside: avoid; }
.block svg { flex: none; width: 7mm; height: 7mm; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
.block-text { flex: 1; min-width: 0; }
.field, .request { align-items: flex-start; }
:is(.immigration, .checkIn) .field:nth-child(n + 4), .destination:not(:only-child) .field { border-top: 0.5pt solid ${rule}; }
.item, .help .field, .help .block + .hero { display: inline-flex; margin-right: 5mm; vertical-align: top; }
.label { color: ${supportingText}; font-size: 7.5pt; }
.label span { display: inline-block; }
.label span + span::before { content: '/ '; }
.label span:first-child { color: ${label}; font-weight: bold; }
.severe svg, .severe .label span:first-child { color: ${severe}; }

.primary { font-size: 11.5pt; font-weight: bold; }
.secondary { font-size: 10.5pt; font-weight: bold; }
.translation, .gloss { display: inline-block; margin-right: 2.5mm; color: ${supportingText}; }
.translation { font-size: 8.5pt; }
.gloss { font-size: 7.5pt; }
.hero .primary { font-size: 16pt; }
.help .hero .primary { font-size: 22pt; }
.help .hero:first-child .primary { font-size: 13pt; }
.item .primary { font-size: 15pt; }
.note .primary { font-size: 10pt; font-weight: normal; }
.alert { margin: 1.5mm 0; padding: 1.5mm 3mm; border-radius: 2mm; background: ${severe}; }
.alert, .alert p { color: ${onSevere}; }
.blank { margin-bottom: 1mm; padding-top: 4.5mm; border-bottom: 0.75pt dotted ${text}; color: ${supportingText}; font-size: 6.5pt; text-align: right; }

.wallet-card { display: flex; width: 171.2mm; max-width: 100%; margin: 3mm auto 0; border: 0.75pt dashed; font-size: 6.5pt; }
.wallet-card.short { font-size: 9pt; }
.wallet-side { display: flex; flex: 1; flex-direction: column; justify-content: space-between; min-width: 0; min-height: 53.5mm; padding: 2mm 2.5mm; line-height: 1.2; }
.wallet-side + .wallet-side { border-left: 0.5pt solid ${rule}; }
/* Chinese and Thai say the same in less room, and their glyphs need a larger size. */
.wallet-side:is(.zh-Hans, .zh-Hant, .yue) { font-size: max(1em, 8pt); }
.wallet-side.th { font-size: max(1em, 7pt); }
.wallet-side :lang(th) { line-height: 1.4; }
.wallet-side .block { gap: 1.5mm; padding: 0.3mm 0; }
.wallet-side .block svg { width: 1.75em; height: 1.75em; }
.wallet-side .lines p { display: block; margin: 0; color: inherit; font-size: 1em; font-weight: normal; }
.wallet-side .alert { margin: 0 0 0.7mm; padding: 0.6mm 2mm; border-radius: 1mm; }
.wallet-side .field .block-text { display: flex; align-items: baseline; gap: 1.5mm; }
.wallet-side .label { flex: none; font-size: 7pt; }
.wallet-side :is(.alert, .statement, .field) .lines p:first-child { font-size: 1.25em; font-weight: bold; }
.wallet-side .item { margin-right: 3mm; }
.wallet-side .item .lines p:first-child { font-size: 1.45em; font-weight: bold; }
.wallet-summary { padding-top: 0.5mm; color: ${supportingText}; font-size: 6.5pt; text-align: right; }
`;
