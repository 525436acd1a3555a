// Writes src/data/licenses.json: the licence notice of each package that ships in the app.
// Notices differ mostly in their copyright line, so each distinct paragraph is stored once.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'src/data/licenses.json';
// Development dependencies whose files are copied into the app.
const ASSET_PACKAGE_PATTERN = /^(circle-flags$|@expo-google-fonts\/)/;
// Dependencies of expo and react-native that run only on the developer's computer.
const BUILD_TOOL_PATTERN = new RegExp(
  [
    '^@babel/(?!runtime)',
    '^@expo/(?!vector-icons|dom-webview)',
    '^@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '^@types/',
    '^(babel-|expo-build-properties|expo-dev-|expo-modules-autolinking|hermes-compiler)',
    '^(commander|metro-source-map|tinyglobby|ws|xml2js|yargs)$',
  ].join('|'),
);
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

const readManifest = (directory) =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

function findPackageDirectory(name, parentDirectory) {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (parentDirectory === '.') throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function collectPackageDirectories(names, parentDirectory, directories = new Set()) {
  for (const name of names.filter((candidate) => !BUILD_TOOL_PATTERN.test(candidate))) {
    const directory = findPackageDirectory(name, parentDirectory);
    if (directories.has(directory)) continue;
    directories.add(directory);
    collectPackageDirectories(
      Object.keys(readManifest(directory).dependencies ?? {}),
      directory,
      directories,
    );
  }
  return directories;
}

function readNotice(directory) {
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length > 0) return texts.join('\n\n');

  // A few packages declare a licence but publish no file.
  const { license, author } = readManifest(directory);
  return `${author?.name ?? author ?? ''}\n\n${license}: https://spdx.org/licenses/${license}.html`;
}

function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const { dependencies, devDependencies } = readManifest('.');
const rootNames = [
  ...Object.keys(dependencies),
  ...Object.keys(devDependencies).filter((name) => ASSET_PACKAGE_PATTERN.test(name)),
];
const directoriesByName = new Map(
  [...collectPackageDirectories(rootNames, '.')].map((directory) => [
    readManifest(directory).name,
    directory,
  ]),
);
const notices = [...directoriesByName.keys()].sort().map((name) => {
  const directory = directoriesByName.get(name);
  return {
    name,
    license: readManifest(directory).license,
    texts: splitParagraphs(readNotice(directory)),
  };
});
const paragraphs = [...new Set(notices.flatMap(({ texts }) => texts))];
const packages = notices.map(({ name, license, texts }) => ({
  name,
  license,
  paragraphIndexes: texts.map((text) => paragraphs.indexOf(text)),
}));

const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, paragraphs }), formatOptions));
