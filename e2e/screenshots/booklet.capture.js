import { formatDateWithWeekday } from '../../src/utils/formatDates';
import { test } from './captureTest';

const BOOKLET_STATES = {
  'booklet-empty': {},
  'booklet-first-day': { sample: 'paris' },
  'booklet-last-day': { sample: 'bangkok', timeZone: 'Asia/Bangkok', now: '2027-05-08T03:00Z' },
  'booklet-long-text': { sample: 'longText' },
  'booklet-limit': { sample: 'limit', timeZone: 'Europe/Paris', now: '2028-01-30T10:00Z' },
};

for (const [name, parameters] of Object.entries(BOOKLET_STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await app.openPreview(parameters);
    await app.openTab('Booklet');
    await captureScreen(name);
  });
}

test('nights with no stay', async ({ app, captureScreen, interfaceLanguage }) => {
  await app.openPreview({ sample: 'paris', timeZone: 'Europe/Paris', now: '2027-05-06T07:00Z' });
  await app.openTab('Booklet');
  await captureScreen('booklet-gaps');
  const date = formatDateWithWeekday('2027-05-06', interfaceLanguage);
  await app.pressButton(app.t('booklet.exemptOn', { date }));
  await captureScreen('booklet-exempt-night');
});

test('undated place', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'paris' });
  await app.openTab('Booklet');
  await app.pressButton('マレ地区を散歩');
  await app.pressButton(app.t('common.clearField', { label: app.t('common.date') }));
  await app.pressButton(app.t('common.save'));
  await app.pressByRole('radio', app.t('booklet.undated'));
  await captureScreen('booklet-undated');
});
