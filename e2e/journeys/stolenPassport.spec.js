import { expect } from '@playwright/test';

import { pressExactButton } from '../editorActions';
import { test } from '../previewTest';
import { openTool } from '../toolActions';
import { createTrip } from './createTrip';

const NIGHT_IN_BARCELONA = { now: '2027-05-05T21:40Z', timeZone: 'Europe/Madrid' };

test('a prepared traveller shows the police the theft card and the passport copy', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await createTrip(app, page, 'スペイン');
  await openTool(app, 'tools.passport');
  await pressExactButton(app, 'passport.enter');
  await app.enterText('旅券番号', 'ｚｚ１２３４５６７');
  await pressExactButton(app, 'common.save');
  await page.getByRole('button', { name: 'ZZ1234567' }).waitFor();

  await app.openPreview(NIGHT_IN_BARCELONA);
  await pressExactButton(app, 'common.emergency');
  await app.pressButton(app.t('lostPassport.title'));
  await app.pressButton(app.t('helpCards.topics.passportStolen'));
  await expect(page.getByText('Me han robado el pasaporte.')).toBeInViewport();

  await pressExactButton(app, 'common.close');
  await pressExactButton(app, 'lostPassport.openCopy');
  await pressExactButton(app, 'passport.show');
  await expect(page.getByTestId('card').getByText('ZZ1234567')).toBeInViewport();
});

test('a traveller with no trip and no copy reaches the consulate', async ({ app, page }) => {
  await app.openPreview(NIGHT_IN_BARCELONA);

  await pressExactButton(app, 'common.emergency');
  await app.pressButton('スペイン');
  await app.pressButton(app.t('lostPassport.title'));
  await pressExactButton(app, 'lostPassport.showMissions');
  await app.pressButton('在バルセロナ');

  await expect(page.getByRole('dialog', { name: '在バルセロナ' })).toContainText('+34 932 803 433');
});
