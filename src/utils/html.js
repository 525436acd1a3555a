const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that `html` inserts without escaping. Construct one directly only from bundled source. */
export class TrustedHtml {
  constructor(source) {
    this.source = source;
  }
}

function toSource(value) {
  if (value instanceof TrustedHtml) return value.source;
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the result of another `html` template. It joins
 * arrays, and inserts nothing for null, undefined and false.
 */
export function html(strings, ...values) {
  return new TrustedHtml(strings.map((string, index) => string + toSource(values[index])).join(''));
}
