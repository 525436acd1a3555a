import { expect } from '@playwright/test';

import allergens from '../src/data/allergens.json';
import { getScrollHint } from '../src/domain/cards/commonText';
import { openCards, openFirstAllergyCard, openOwnProfile, pickItems } from './allergyActions';
import { test } from './previewTest';

const PICKED_ALLERGENS = allergens.slice(0, 30);
const ITEM_NAMES = PICKED_ALLERGENS.map((allergen) => allergen.translations.fr);
const MIN_ITEM_FONT_SIZE = 27;
const VIEWPORTS = { portrait: { width: 320, height: 568 }, landscape: { width: 568, height: 320 } };

/** Scrolls through `card` and returns the words that were never whole, in view and uncovered. */
async function listUnreadableWords(card) {
  const scrollView = card.firstElementChild;
  const walker = document.createTreeWalker(scrollView, NodeFilter.SHOW_TEXT);
  let wordRanges = [];
  while (walker.nextNode()) {
    for (const match of walker.currentNode.data.matchAll(/\p{L}+/gu)) {
      const range = document.createRange();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      wordRanges.push(range);
    }
  }

  function isReadable(range) {
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const isUncovered = (x, y) => scrollView.contains(document.elementFromPoint(x, y));
    return (
      range.getClientRects().length === 1 && isUncovered(left, top) && isUncovered(right, bottom)
    );
  }

  for (let offset = 0; offset < scrollView.scrollHeight; offset += scrollView.clientHeight / 2) {
    scrollView.scrollTop = offset;
    await new Promise((resolve) => setTimeout(resolve, 100));
    wordRanges = wordRanges.filter((range) => !isReadable(range));
  }
  return wordRanges.map(String);
}

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`a card with 30 items on a small phone in ${orientation}`, () => {
    test.beforeEach(async ({ app, page }) => {
      await openCards(app, 'paris');
      await openOwnProfile(app);
      await pickItems(
        app,
        page,
        PICKED_ALLERGENS.map((allergen) => allergen.ja),
      );
      await app.pressButton(app.t('common.save'));
      await openFirstAllergyCard(app, page);
      await page.setViewportSize(viewport);
    });

    test('shows every item in large type', async ({ page }) => {
      for (const name of ITEM_NAMES) {
        const fontSize = await page
          .getByTestId('card')
          .getByText(name, { exact: true })
          .evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

        expect(fontSize, name).toBeGreaterThanOrEqual(MIN_ITEM_FONT_SIZE);
      }
    });

    test('brings every word into view whole', async ({ page }) => {
      expect(await page.getByTestId('card').evaluate(listUnreadableWords)).toEqual([]);
    });

    test('counts in the scroll cue the items below the screen', async ({ page }) => {
      const scrollCue = page.getByRole('button', { name: getScrollHint('fr') });
      const item = page.getByTestId('card').getByText(ITEM_NAMES.at(-3), { exact: true });

      // This leaves the item under the cue.
      await item.evaluate((element) => element.scrollIntoView({ block: 'end' }));

      await expect(scrollCue).toHaveText(/\+3$/);
    });

    test('shows the scroll cue until the end of the card', async ({ page }) => {
      const scrollCue = page.getByRole('button', { name: getScrollHint('fr') });
      await expect(scrollCue).toBeInViewport({ ratio: 1 });

      await page
        .getByTestId('card')
        .getByRole('radio')
        .last()
        .evaluate((element) => element.scrollIntoView());

      await expect(scrollCue).toBeHidden();
    });

    test('offers the card for a reaction without scrolling', async ({ app, page }) => {
      await expect(
        page.getByRole('button', { name: app.t('showMode.reactionHelp') }),
      ).toBeInViewport({ ratio: 1 });
    });
  });
}
