import { createBundledLines } from './cardModel';

/** Replaces each `{name}` in `template` with `values[name]`. */
function fillTemplate(template, values) {
  return template.replace(/\{(\w+)\}/g, (placeholder, name) => values[name]);
}

/** Wraps the `[{ lang, labels }]` of one file in data/cardTemplates. */
export function createTemplateReader(templates) {
  const labelsByLanguage = Object.fromEntries(templates.map(({ lang, labels }) => [lang, labels]));

  function getLabel(key, languageCode, values) {
    const label = labelsByLanguage[languageCode]?.[key];
    return label && values ? fillTemplate(label, values) : label;
  }

  function createLines(key, languageCode, values) {
    return createBundledLines(languageCode, (code) => getLabel(key, code, values));
  }

  return { getLabel, createLines };
}
