import { test } from './captureTest';

async function openSettings(app, parameters) {
  await app.openPreview(parameters);
  await app.pressButton(new RegExp(`^${app.t('home.settings')}$`));
}

test('settings', async ({ app, captureScreen }) => {
  await openSettings(app);
  await app.pressByRole('switch', app.t('passport.lock.switch'));
  await captureScreen('settings');
  await app.pressButton(app.t('settings.language'));
  await captureScreen('settings-language-sheet');
});

test('settings without a passcode or a voice', async ({ app, captureScreen }) => {
  await openSettings(app, { authentication: 'noPasscode', missingVoice: 'en' });
  await app.pressByRole('switch', app.t('passport.lock.switch'));
  await captureScreen('settings-unavailable');
});

test('information screens', async ({ app, captureScreen }) => {
  await openSettings(app);
  await app.pressButton(app.t('aboutData.title'));
  await captureScreen('settings-about-data');
  await app.pressButton(new RegExp(`^${app.t('common.back')}$`));
  await app.pressButton(app.t('sources.title'));
  await captureScreen('settings-sources');
  await app.pressButton(app.t('sources.licenses'));
  await captureScreen('settings-licenses');
  await app.pressButton('@babel/runtime');
  await captureScreen('settings-license-notice');
});
