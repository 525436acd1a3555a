import { expect } from '@playwright/test';

import { SPECIMEN_FIELDS } from '../../dev/fixtures/specimenPassport';
import labels from '../../src/data/passportLabels.json';
import { pressExactButton } from '../editorActions';
import { openTool } from '../toolActions';
import { test as captureTest } from './captureTest';

const test = captureTest.extend({
  passport: async ({ app, page, interfaceLanguage }, provideFixture) => {
    const getLabel = (name) => labels[name][interfaceLanguage];
    const pressKey = (key) => pressExactButton(app, key);

    await provideFixture({
      getLabel,
      pressKey,

      async openPassport(parameters) {
        await app.openPreview(parameters);
        await openTool(app, 'tools.passport');
      },

      async fillEditor(changes) {
        const fields = { ...SPECIMEN_FIELDS, ...changes };
        for (const name of ['number', 'surname', 'givenNames', 'authority'])
          await app.enterText(getLabel(name), fields[name]);
        for (const name of ['birthDate', 'issueDate', 'expiryDate'])
          await app.pickDateTime(getLabel(name), fields[name]);
      },

      async saveFields(changes) {
        await pressKey('passport.enter');
        await this.fillEditor(changes);
        await pressKey('common.save');
        await page.getByRole('button', { name: app.t('passport.show') }).waitFor();
      },

      async addImage() {
        await pressKey('passport.image.add.camera');
        await page.getByRole('button', { name: app.t('passport.image.enlarge') }).waitFor();
      },
    });
  },
});

test('empty passport and its editor', async ({ app, passport, captureScreen }) => {
  await passport.openPassport({ camera: 'denied' });
  await captureScreen('passport-empty');
  await passport.pressKey('passport.image.add.camera');
  await captureScreen('passport-camera-denied');
  await passport.pressKey('common.close');
  await passport.pressKey('passport.enter');
  await captureScreen('passport-editor');
  await passport.fillEditor({ number: 'A'.repeat(21), expiryDate: '2027-08-01' });
  await app.enterText(passport.getLabel('surname'), 'みほん');
  await passport.pressKey('common.save');
  await captureScreen('passport-editor-errors');
});

test('filled passport', async ({ passport, page, viewport, captureScreen }) => {
  await passport.openPassport();
  await passport.addImage();
  await captureScreen('passport-image-only');
  await passport.saveFields();
  await passport.openPassport();
  await captureScreen('passport');
  await passport.pressKey('passport.delete');
  await captureScreen('passport-delete-dialog');
  await passport.pressKey('common.cancel');
  await captureScreen('passport-bottom');
  await passport.pressKey('passport.show');
  await captureScreen('passport-card');
  await passport.pressKey('passport.image.heading');
  await captureScreen('passport-image');
  await passport.pressKey('passport.image.zoomIn');
  await captureScreen('passport-image-zoomed');
  await passport.pressKey('common.close');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('passport-card-landscape');
});

for (const [state, changes] of Object.entries({
  expiring: { expiryDate: '2027-09-30' },
  expired: { expiryDate: '2027-02-20' },
  'long-text': { number: 'W'.repeat(20), surname: 'MIHON (VAN DER SPECIMEN) '.repeat(3) },
})) {
  test(`${state} passport`, async ({ passport, captureScreen }) => {
    await passport.openPassport({ sample: 'paris' });
    await passport.saveFields(changes);
    await captureScreen(`passport-${state}`);
  });
}

test('passport that cannot be opened', async ({ app, passport, page, captureScreen }) => {
  await passport.openPassport();
  await passport.addImage();
  await app.pressByRole('switch', app.t('passport.lock.switch'));
  await expect(page.getByRole('switch')).toBeChecked();
  await passport.openPassport({ authentication: 'unanswered' });
  await captureScreen('passport-locked');
  await passport.openPassport({ authentication: 'noPasscode' });
  await captureScreen('passport-no-passcode');
  await page.evaluate(() => {
    const wrongKey = btoa('0'.repeat(32));
    localStorage.setItem('fakeKeychain', JSON.stringify([['key', wrongKey]]));
  });
  await passport.openPassport();
  await captureScreen('passport-read-failed');
  await page.evaluate(() => localStorage.removeItem('fakeKeychain'));
  await passport.openPassport();
  await captureScreen('passport-key-lost');
});
