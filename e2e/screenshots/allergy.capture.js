import { getFood } from '../../src/data/allergens';
import { getFoodName } from '../../src/domain/allergy/foodNames';
import { openCards, openFirstAllergyCard, openOwnProfile, pickItems } from '../allergyActions';
import { test } from './captureTest';

function scrollToText(page, text, block = 'start') {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, options) => element.scrollIntoView(options), { block });
}

test('severe card for a child', async ({ app, captureScreen, page, viewport }) => {
  await openCards(app, 'bangkok');
  await scrollToText(page, app.t('allergy.addPerson'));
  await captureScreen('cards-allergy');
  await openFirstAllergyCard(app, page);
  await captureScreen('show-allergy');
  await app.pressByRole('switch', app.t('showMode.gloss'));
  await captureScreen('show-allergy-gloss');
  await app.pressByRole('switch', app.t('showMode.gloss'));
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('show-allergy-landscape');
});

test("cook's reply", async ({ app, captureScreen, page }) => {
  await openCards(app, 'bangkok');
  await openFirstAllergyCard(app, page);
  await page.getByTestId('card').getByRole('radio').nth(1).click();
  await captureScreen('show-allergy-reply');
});

test('card with both severities', async ({ app, captureScreen, interfaceLanguage, page }) => {
  const getName = (itemId) => getFoodName(getFood(itemId), interfaceLanguage);
  await openCards(app, 'paris');
  await openOwnProfile(app);
  await pickItems(app, page, ['coriander', 'halal'].map(getName));
  await app.pressByRole(
    'radio',
    app.t('allergy.itemSeverity', {
      itemName: getName('coriander'),
      severity: app.t('allergy.severities.avoid'),
    }),
  );
  await scrollToText(page, app.t('allergy.personType'));
  await captureScreen('allergy-editor');
  await scrollToText(page, app.t('allergy.severity'));
  await captureScreen('allergy-editor-severity');
  await scrollToText(page, app.t('allergy.preview'));
  await captureScreen('allergy-editor-preview');
  await app.pressButton(app.t('common.save'));
  await openFirstAllergyCard(app, page);
  await captureScreen('show-allergy-mixed');
  await scrollToText(page, 'Coriandre', 'center');
  await captureScreen('show-allergy-mixed-avoid');
});

test('editor for a new person', async ({ app, captureScreen, page }) => {
  await openCards(app, 'paris');
  await app.pressButton(app.t('allergy.addPerson'));
  await captureScreen('allergy-editor-empty');
  await app.pressButton(app.t('common.save'));
  await captureScreen('allergy-editor-error');
  await page.getByRole('checkbox').first().click();
  await app.pressButton(app.t('common.save'));
  await captureScreen('allergy-editor-severity-error');
  await app.pressButton(app.t('allergy.browseItems'));
  await captureScreen('allergy-sheet');
  await app.enterText(app.t('allergy.search'), 'なっつ');
  await captureScreen('allergy-sheet-search');
  await app.enterText(app.t('allergy.search'), 'ドリアン');
  await captureScreen('allergy-sheet-no-match');
  await app.pressButton(app.t('common.close'));
  await app.enterText(app.t('allergy.freeText'), '蕎麦、玉子、ドリアン');
  await scrollToText(page, app.t('allergy.freeText'));
  await captureScreen('allergy-editor-free-text');
});

test('reaction card on a travel day', async ({ app, captureScreen, page }) => {
  await app.openPreview({ sample: 'shanghai', now: '2027-05-06T00:00Z' });
  await app.pressButton(new RegExp(`^${app.t('home.cards')}$`));
  await openOwnProfile(app);
  await app.pressByRole('switch', app.t('allergy.noRestrictions'));
  await app.pressByRole('radio', app.t('allergy.severities.severe'));
  await page.getByRole('checkbox').first().click();
  await app.pressButton(app.t('common.save'));
  await openFirstAllergyCard(app, page);
  await app.pressButton(app.t('showMode.reactionHelp'));
  await captureScreen('show-help-reaction-travel-day');
});

test('diet question', async ({ app, captureScreen, page }) => {
  await openCards(app, 'shanghai');
  await scrollToText(page, app.t('allergy.addPerson'));
  await captureScreen('cards-no-restrictions');
  await openOwnProfile(app);
  await captureScreen('allergy-editor-no-restrictions');
  await app.pressButton(app.t('dietProfiles.delete'));
  await captureScreen('allergy-delete-dialog');
  await app.pressButton(app.t('common.confirmDelete'));
  await scrollToText(page, app.t('allergy.createCard'));
  await captureScreen('cards-diet-question');
});

test('card with the longest text', async ({ app, captureScreen, page }) => {
  await openCards(app, 'longText');
  await scrollToText(page, app.t('allergy.addPerson'));
  await captureScreen('cards-allergy-long-text');
  await openFirstAllergyCard(app, page);
  await captureScreen('show-allergy-long-text');
});
