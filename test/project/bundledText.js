import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns `{ filePath, source }` for each file under `directory` whose name ends with `suffix`. */
export function readFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => ({ filePath, source: readFileSync(filePath, 'utf8') }));
}

/** Returns `[dottedKey, text]` for each string nested in `value`. */
export function listStringEntries(value, keyPath = []) {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listStringEntries(child, [...keyPath, key]),
  );
}

function listTemplateMessages(templates) {
  const labelsByLanguage = templates.map(({ lang, labels }) => [
    lang,
    new Map(listStringEntries(labels)),
  ]);
  const keys = new Set(labelsByLanguage.flatMap(([, labels]) => [...labels.keys()]));

  return [...keys].map((key) => ({
    id: `${templates[0].type}.${key}`,
    texts: Object.fromEntries(
      labelsByLanguage.map(([languageCode, labels]) => [languageCode, labels.get(key)]),
    ),
  }));
}

function toRecordMessage({ id, ja, translations }) {
  const entries = Object.entries(translations).map(([languageCode, translation]) => [
    languageCode,
    translation.text ?? translation,
  ]);
  return { id, texts: { ja, ...Object.fromEntries(entries) } };
}

function listMessages(value) {
  if (typeof value !== 'object' || value === null) return [];
  if (value[0]?.labels) return listTemplateMessages(value);
  const nestedMessages = Object.values(value).flatMap(listMessages);
  return value.translations ? [toRecordMessage(value), ...nestedMessages] : nestedMessages;
}

/** Returns every translated text in src/data as `{ id, texts }`, with `texts` by language code. */
export function listBundledMessages() {
  return readFiles('src/data', '.json').flatMap(({ source }) => listMessages(JSON.parse(source)));
}
