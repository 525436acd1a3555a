import en from '../../src/i18n/en.json';
import ja from '../../src/i18n/ja.json';
import { listStringEntries, readFiles } from './bundledText';

const PLURAL_SUFFIX = /_(one|other)$/;

// Matches `cards.kinds.${kind}` and `${collection}.add`.
const KEY_TEMPLATES = /`(\w+\.[\w.]*\$\{[^`]+|\$\{\w+\}\.\w+)`/g;

const appSource = readFiles('src', '.js')
  .filter(({ filePath }) => !filePath.endsWith('.test.js'))
  .map(({ source }) => source)
  .join('\n');

function listKeys(resources) {
  return [
    ...new Set(listStringEntries(resources).map(([key]) => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

const listMatches = (pattern) => [...appSource.matchAll(pattern)].map((match) => match[1]);

it('has the same keys in Japanese and English', () => {
  expect(listKeys(en)).toEqual(listKeys(ja));
});

it('has every key that the source passes to t()', () => {
  const keys = new Set(listKeys(ja));

  expect(listMatches(/\bt\(\s*'([\w.]+)'/g).filter((key) => !keys.has(key))).toEqual([]);
});

it('has no key that the source neither names nor builds from a template', () => {
  const keyPatterns = listMatches(KEY_TEMPLATES).map(
    (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '[\\w.-]+')}$`),
  );
  const isUsed = (key) =>
    appSource.includes(`'${key}'`) || keyPatterns.some((pattern) => pattern.test(key));

  expect(listKeys(ja).filter((key) => !isUsed(key))).toEqual([]);
});
