const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'db',
  'domain',
  'data',
  'utils',
];
const LEAVES = ['context', 'i18n', 'styles', 'config'];
const PURE_LAYERS = ['domain', 'data', 'utils'];
const APP_FILES = ['src/**/*.js', 'App.js', 'index.js'];
const TEST_FILES = ['**/*.test.js'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths([...LAYERS.slice(0, index), 'services']),
  })),
  ...LEAVES.map((leaf) => ({ target: `./src/${leaf}`, from: './src', except: [leaf] })),
  { target: './src/services', from: './src', except: ['services', 'config', 'utils'] },
  { target: toSourcePaths(PURE_LAYERS), from: toSourcePaths(['context', 'i18n']) },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

const deviceModules = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-status-bar',
    '@dr.pogodin/react-native-fs',
    '@react-native-community/datetimepicker',
  ],
  message: 'Import device modules only in src/services.',
};
const reactNativeDeviceApis = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'Share'],
  message: 'Use a service or a themed dialog.',
};
const barrelImports = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by subpath; the package index adds over 1 MB to the app.',
}));
const frameworkModules = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
  message: 'domain, data and utils import no React, React Native or Expo module.',
};

const hermesRestrictions = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|fromBase64|throwIfAborted)$/]',
    message: 'Hermes does not implement this method.',
  },
  {
    selector: 'MemberExpression[object.name="RegExp"][property.name="escape"]',
    message: 'Hermes does not implement RegExp.escape.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes does not implement iterator helpers.',
  },
  {
    selector: 'MemberExpression[property.name="withExclusiveTransactionAsync"]',
    message: 'withExclusiveTransactionAsync opens a connection with foreign keys off.',
  },
];
const SQL_PATTERN = '/^\\s*(SELECT|INSERT|UPDATE|DELETE|PRAGMA|CREATE) /';
const sqlRestriction = {
  selector: `Literal[value=${SQL_PATTERN}], TemplateElement[value.raw=${SQL_PATTERN}]`,
  message: 'SQL belongs in src/db.',
};

module.exports = [
  { ignores: ['**/build/', '**/.expo/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'crypto', 'Temporal', 'document', 'window'],
      'no-restricted-imports': [
        'error',
        { paths: [reactNativeDeviceApis, ...barrelImports], patterns: [deviceModules] },
      ],
      'no-restricted-syntax': ['error', ...hermesRestrictions, sqlRestriction],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**/*.js`),
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: [frameworkModules] }],
    },
  },
  {
    files: ['src/services/**/*.js'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'document', 'window'],
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    files: ['src/db/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions] },
  },
  {
    files: [...TEST_FILES, 'test/**', 'e2e/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
