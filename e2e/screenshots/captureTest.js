import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test as previewTest } from '../previewTest';

const TRANSITION_DURATION_MS = 400;

async function listSeriousViolations(page, ignoredRules) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .filter(({ id }) => !ignoredRules.includes(id))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Adds `captureScreen(name)`, which saves a screenshot and checks the screen with axe. */
export const test = previewTest.extend({
  captureScreen: async ({ page }, provideFixture, testInfo) => {
    const outputDirectory = `build/screenshots/${testInfo.project.name.replace('screenshots-', '')}`;

    await provideFixture(async (name, { ignoredRules = [] } = {}) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      expect
        .soft(await listSeriousViolations(page, ignoredRules), `axe violations on ${name}`)
        .toEqual([]);
    });
  },
});
