// Writes src/data/flags.json from the circle-flags package (MIT).
import { readFileSync, writeFileSync } from 'node:fs';

const countries = JSON.parse(readFileSync('src/data/countries.json', 'utf8'));
const fileNamesByCode = {
  JP: 'jp',
  EU: 'european_union',
  ...Object.fromEntries(countries.map(({ code }) => [code, code.toLowerCase()])),
};

// The Flag component clips to a circle with a border radius, which is cheaper than an SVG mask.
function readUnmaskedFlag(fileName) {
  return readFileSync(`node_modules/circle-flags/flags/${fileName}.svg`, 'utf8')
    .replace(/<mask.*<\/mask>| mask="[^"]*"/g, '')
    .trim();
}

const flags = Object.fromEntries(
  Object.entries(fileNamesByCode).map(([code, fileName]) => [code, readUnmaskedFlag(fileName)]),
);
writeFileSync('src/data/flags.json', `${JSON.stringify(flags, null, 2)}\n`);
