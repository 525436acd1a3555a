import { printColors } from './printColors';

const { text, supportingText, label, rule } = printColors;

/** CSS of the printout's page frame, emergency contacts and booklet. */
export const PRINT_PAGE_STYLES = `
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 7pt sans-serif; vertical-align: top; padding-top: 2mm; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1pt; color: ${text}; font: 9pt/1.35 'Helvetica Neue', Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; }
:lang(th) { line-height: 1.55; }
.unbroken { break-inside: avoid; }
/* A first row that is taller than a page starts under its heading. */
.unbroken .unbroken { break-inside: auto; }

.document-header { display: flex; align-items: flex-end; justify-content: space-between; gap: 8mm; font-size: 10.5pt; }
h1 { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; font-size: 21pt; }
.imprint { flex: none; color: ${supportingText}; font-size: 7.5pt; text-align: right; }
.app-name { color: ${label}; font-size: 12pt; font-weight: bold; letter-spacing: 0.08em; }

.section-header { display: flex; align-items: baseline; justify-content: space-between; gap: 6mm; padding: 5mm 0 1mm; border-bottom: 1.5pt solid; }
.section-header h2 { flex: none; font-size: 12pt; }
.section-header p { color: ${supportingText}; font-size: 7.5pt; text-align: right; }

.country { padding-top: 3mm; }
.services { display: flex; gap: 2.5mm; }
.services h3 { flex: none; align-self: center; width: 33.5mm; font-size: 12pt; }
.service { display: flex; flex: auto; align-items: center; justify-content: space-between; gap: 2mm; padding: 0.5mm 3mm; border: 1pt solid; border-radius: 2mm; font-weight: bold; }
.service p { overflow-wrap: normal; }
.service .phone { font-size: 19pt; }
.phone { font-size: 9.5pt; font-weight: bold; white-space: nowrap; }
.tag { padding: 0 0.8mm; border: 0.5pt solid; border-radius: 0.8mm; font-size: 6.5pt; font-weight: normal; vertical-align: middle; }
.country-note { padding-top: 1.5mm; font-size: 8.5pt; text-align: right; }
.contacts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 6mm; padding-top: 1.5mm; }
.contact { display: flex; align-items: center; justify-content: space-between; gap: 2mm; padding: 0.9mm 0; border-bottom: 0.5pt solid ${rule}; font-size: 8.5pt; }
.contact-detail, .footnote { color: ${supportingText}; font-size: 7pt; }
.footnote { padding-top: 1.2mm; }

.day { display: flex; padding: 0.9mm 0; border-bottom: 0.5pt solid ${rule}; }
.day-header { flex: none; width: 36mm; padding-top: 0.5mm; }
.day-header h3 { display: inline; margin-right: 1mm; font-size: 10pt; }
.day-header p { display: inline-block; color: ${supportingText}; font-size: 7.5pt; }
.day-entries, .entry-text { flex: 1; min-width: 0; }
.entry { display: flex; align-items: baseline; padding: 0.5mm 0; break-inside: avoid; }
.entry-time { flex: none; width: 13mm; font-weight: bold; }
.entry-title { display: inline; margin-right: 3mm; font-size: 10pt; font-weight: bold; }
.entry-subtitle { display: inline-block; }
.entry-detail, .entry-gap { color: ${supportingText}; font-size: 8pt; }
`;
