import { expect } from '@playwright/test';

import { getCountry } from '../../src/data/countries';
import { getInterfaceName } from '../../src/data/getInterfaceName';
import { test } from './captureTest';

const matchExactly = (text) => new RegExp(`^${text}$`);

async function openTool(app, titleKey, parameters) {
  await app.openPreview(parameters);
  await app.openTab('Tools');
  await app.pressButton(new RegExp(`^${app.t(titleKey)} `));
}

async function saveRate(app, text) {
  await app.enterText(app.t('converter.rateLabel'), text);
  await app.pressButton(matchExactly(app.t('common.save')));
}

async function selectCountry(app, countryCode, interfaceLanguage) {
  await app.pressButton(`${app.t('emergency.country')}: `);
  await app.pressByRole(
    'radio',
    matchExactly(getInterfaceName(getCountry(countryCode), interfaceLanguage)),
  );
}

test('tools without a trip', async ({ app, captureScreen, interfaceLanguage }) => {
  await app.openPreview({ calling: 'unavailable' });
  await app.openTab('Tools');
  await captureScreen('tools-no-trip');
  await app.pressButton(matchExactly(app.t('common.emergency')));
  await captureScreen('emergency-country-prompt');
  await app.pressButton(getInterfaceName(getCountry('KR'), interfaceLanguage));
  await captureScreen('emergency');
  await app.pressButton(/ 112$/);
  await captureScreen('call-unavailable');
});

test('converter', async ({ app, captureScreen, page }) => {
  await openTool(app, 'tools.converter', { sample: 'paris', clipboard: '₩35,000' });
  await captureScreen('converter-empty');
  await app.pressButton(`${app.t('converter.currency')}: `);
  await captureScreen('converter-currency-sheet');
  await app.pressButton(app.t('common.close'));
  for (const digit of '9876543210') await app.pressButton(matchExactly(digit));
  await captureScreen('converter-longest-amount');
  await app.pressButton(app.t('converter.paste'));
  await captureScreen('converter');

  await expect(page.getByRole('status', { name: / JPY$/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: '000', exact: true })).toBeInViewport({ ratio: 1 });
});

test('rate editor', async ({ app, captureScreen }) => {
  await openTool(app, 'tools.converter', { clipboard: '₩35,000' });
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
  await openTool(app, 'emergency.title', { sample: 'paris', calling: 'failing' });
  await captureScreen('emergency-general-number');
  await app.pressButton(/ 17$/);
  await captureScreen('call-confirmation');
  await app.pressButton(matchExactly(app.t('call.confirm')));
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

test('help cards', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'bangkok' });
  await app.openTab('Tools');
  await captureScreen('tools');
  await app.pressButton(matchExactly(app.t('common.emergency')));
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
  await openTool(app, 'emergency.title', { sample: 'paris' });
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
