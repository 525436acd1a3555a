const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./scripts/chromium');

const EXPORT_PORT = 8090;
// PREVIEW_URL points the run at a preview that is already being served.
const previewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = [
  { name: 'ja-390', interfaceLanguage: 'ja', viewport: { width: 390, height: 844 } },
  { name: 'ja-320', interfaceLanguage: 'ja', viewport: { width: 320, height: 568 } },
  { name: 'ja-430', interfaceLanguage: 'ja', viewport: { width: 430, height: 932 } },
  { name: 'en-390', interfaceLanguage: 'en', viewport: { width: 390, height: 844 } },
  { name: 'en-320', interfaceLanguage: 'en', viewport: { width: 320, height: 568 } },
  { name: 'en-430', interfaceLanguage: 'en', viewport: { width: 430, height: 932 } },
  { name: 'ja-390-large-text', interfaceLanguage: 'ja', fontScale: 2 },
];

module.exports = defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'benchmark', testDir: 'e2e', testMatch: '*.benchmark.js', timeout: 900_000 },
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.js',
      use,
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/build --quiet --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
