import { expect } from '@playwright/test';

import { getCountry } from '../../src/data/countries';
import { getInterfaceName } from '../../src/data/getInterfaceName';
import { pickOption, pressExactButton } from '../editorActions';
import { openTool, pressKeys, saveRate } from '../toolActions';
import { test } from './captureTest';

function selectCountry(app, countryCode, interfaceLanguage) {
  return pickOption(
    app,
    'emergency.country',
    getInterfaceName(getCountry(countryCode), interfaceLanguage),
  );
}

test('tools without a trip', async ({ app, captureScreen, interfaceLanguage }) => {
  await app.openPreview({ calling: 'unavailable' });
  await app.openTab('Tools');
  await captureScreen('tools-no-trip');
  await pressExactButton(app, 'common.emergency');
  await captureScreen('emergency-country-prompt');
  await app.pressButton(getInterfaceName(getCountry('KR'), interfaceLanguage));
  await captureScreen('emergency');
  await app.pressButton(/ 112$/);
  await captureScreen('call-unavailable');
});

test('converter', async ({ app, captureScreen, page }) => {
  await app.openPreview({ sample: 'paris', clipboard: '₩35,000' });
  await openTool(app, 'tools.converter');
  await captureScreen('converter-empty');
  await app.pressButton(`${app.t('converter.currency')}: `);
  await captureScreen('converter-currency-sheet');
  await app.pressButton(app.t('common.close'));
  await pressKeys(app, '9876543210');
  await captureScreen('converter-longest-amount');
  await app.pressButton(app.t('converter.paste'));
  await captureScreen('converter');

  await expect(page.getByRole('status', { name: / JPY$/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: '000', exact: true })).toBeInViewport({ ratio: 1 });
});

test('rate editor', async ({ app, captureScreen }) => {
  await app.openPreview({ clipboard: '₩35,000' });
  await openTool(app, 'tools.converter');
  await app.pressButton(app.t('converter.paste'));
  await app.pressButton(app.t('converter.editRate'));
  await saveRate(app, '0');
  await captureScreen('converter-rate-error');
  await saveRate(app, '9.35');
  await captureScreen('converter-unusual-rate');
  await app.pressButton('0.107');
  await captureScreen('converter-manual-rate');
});

test('emergency numbers', async ({ app, captureScreen, interfaceLanguage, page }) => {
  await app.openPreview({ sample: 'paris', calling: 'failing' });
  await openTool(app, 'emergency.title');
  await captureScreen('emergency-general-number');
  await app.pressButton(/ 17$/);
  await captureScreen('call-confirmation');
  await pressExactButton(app, 'call.confirm');
  await captureScreen('call-failed');
  await app.pressButton(app.t('common.cancel'));
  await page.getByRole('button', { name: '+81' }).scrollIntoViewIfNeeded();
  await captureScreen('emergency-missions');
  await selectCountry(app, 'TW', interfaceLanguage);
  await page.getByRole('button', { name: '+81' }).scrollIntoViewIfNeeded();
  await captureScreen('emergency-taiwan');
  await selectCountry(app, 'US', interfaceLanguage);
  await app.pressButton('+1 615');
  await captureScreen('call-unverified');
});

test('travel day', async ({ app, captureScreen, interfaceLanguage }) => {
  await app.openPreview({
    sample: 'shanghai',
    now: '2027-05-05T23:00Z',
    timeZone: 'Asia/Shanghai',
  });
  await pressExactButton(app, 'common.emergency');
  await captureScreen('emergency-travel-day');
  await app.pressByRole('radio', getInterfaceName(getCountry('CN'), interfaceLanguage));
  await app.pressButton(app.t('lostPassport.title'));
  await captureScreen('lost-passport-china');
});

test('help cards', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'bangkok' });
  await app.openTab('Tools');
  await captureScreen('tools');
  await pressExactButton(app, 'common.emergency');
  await captureScreen('emergency-thailand');
  await app.pressButton(app.t('helpCards.title'));
  await captureScreen('help-cards');
  await app.pressButton(app.t('helpCards.topics.police'));
  await captureScreen('show-help-police');
  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('helpCards.topics.allergicReaction'));
  await captureScreen('show-help-allergic-reaction');
});

test('lost-passport guide', async ({ app, captureScreen, page }) => {
  await app.openPreview({ sample: 'paris' });
  await openTool(app, 'emergency.title');
  await app.pressButton(app.t('lostPassport.title'));
  await captureScreen('lost-passport');
  await app.pressButton(app.t('helpCards.topics.passportStolen'));
  await captureScreen('show-help-passport-stolen');
  await app.pressButton(app.t('common.close'));
  await page.getByText(app.t('lostPassport.source')).scrollIntoViewIfNeeded();
  await captureScreen('lost-passport-end');
  await app.pressButton(app.t('lostPassport.showMissions'));
  await captureScreen('lost-passport-missions');
});
