import { html } from '../../utils/html';

/** `languageCode` selects the font, without which Chinese prints with Japanese glyph forms. */
export function renderText(className, text, languageCode) {
  if (!text) return null;
  const lines = text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
  return html`<p class="${className}" lang="${languageCode}">${lines}</p>`;
}

/** A ruled line to fill in by hand, with `hint` in the document's language at its end. */
export function renderBlank(hint) {
  return html`<p class="blank">${hint}</p>`;
}
