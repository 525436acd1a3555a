import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test as previewTest } from '../previewTest';

const TRANSITION_DURATION_MS = 400;

// A browser has no system text size, so this scales every text element in place. Icons and the
// converter's fitted amounts keep their size, as they do on a phone.
function scaleText(scale) {
  const elements = [
    ...document.querySelectorAll(
      '[dir="auto"]:not([aria-hidden], [data-scaled], [role="status"] *)',
    ),
  ];
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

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
  textScale: [1, { option: true }],

  captureScreen: async ({ page, textScale }, provideFixture, testInfo) => {
    const outputDirectory = `build/screenshots/${testInfo.project.name.replace('screenshots-', '')}`;

    await provideFixture(async (name, { ignoredRules = [] } = {}) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (textScale !== 1) {
        await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
      }
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      expect
        .soft(await listSeriousViolations(page, ignoredRules), `axe violations on ${name}`)
        .toEqual([]);
    });
  },
});
