import { html } from '../../utils/html';

/** The heading shares a box with the first of `rows`, so that no page ends with a heading. */
export function renderSection({ title, hint, rows }) {
  if (rows.length === 0) return null;

  return html`
    <section>
      <div class="unbroken">
        <header class="section-header">
          <h2>${title}</h2>
          <p>${hint}</p>
        </header>
        ${rows[0]}
      </div>
      ${rows.slice(1)}
    </section>
  `;
}
