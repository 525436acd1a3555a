import { test as baseTest, expect } from '@playwright/test';

import { createI18n } from '../src/i18n/createI18n';

function createAppDriver(page, { interfaceLanguage, fontScale }) {
  const { t } = createI18n(interfaceLanguage);
  // The last match is the one in an open dialog or sheet, if there is one.
  const pressByRole = (role, name) => page.getByRole(role, { name }).last().click();
  const enterText = (name, text) =>
    page
      .getByRole('textbox', { name, exact: true })
      .or(page.getByRole('searchbox', { name, exact: true }))
      .last()
      .fill(text);

  return {
    t,
    pressByRole,
    enterText,
    pressButton: (name) => pressByRole('button', name),
    openTab: (routeName) => pressByRole('tab', t(`tabs.${routeName}`)),

    /** Loads the preview with the URL `parameters` and waits for its first screen. */
    async openPreview(parameters) {
      await page.goto(
        `/?${new URLSearchParams({ locale: interfaceLanguage, fontScale, now: '2027-04-20T03:00Z', ...parameters })}`,
      );
      await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
    },

    async pickDateTime(label, value) {
      await pressByRole('button', `${label}: `);
      await enterText('Picker value', value);
      await pressByRole('button', t('common.done'));
    },
  };
}

/** Provides `app`, and fails a test that logs a console error or requests anything off localhost. */
export const test = baseTest.extend({
  interfaceLanguage: ['ja', { option: true }],
  fontScale: ['', { option: true }],

  app: async ({ page, interfaceLanguage, fontScale }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`request to ${request.url()}`);
    });

    await provideFixture(createAppDriver(page, { interfaceLanguage, fontScale }));

    expect(problems).toEqual([]);
  },
});
