import { fillTripToFrance, pressExactButton } from '../editorActions';
import { test } from './captureTest';

const PARIS = { sample: 'paris', timeZone: 'Europe/Paris' };

const HOME_STATES = {
  'home-empty': {},
  'home-before': { sample: 'paris' },
  'home-arrival': { ...PARIS, now: '2027-05-03T14:52Z' },
  'home-departure': { ...PARIS, now: '2027-05-09T13:00Z' },
  'home-finished': { sample: 'paris', now: '2027-05-12T03:00Z' },
  'home-allergies': { sample: 'bangkok', timeZone: 'Asia/Bangkok', now: '2027-05-04T01:00Z' },
  'home-long-text': { ...PARIS, sample: 'longText', now: '2027-05-03T15:30Z' },
  'home-limit': { ...PARIS, sample: 'limit', now: '2028-01-20T10:00Z' },
};

for (const [name, parameters] of Object.entries(HOME_STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await app.openPreview(parameters);
    await captureScreen(name);
  });
}

test('trip with no rows', async ({ app, captureScreen }) => {
  await app.openPreview();
  await pressExactButton(app, 'home.createTrip');
  await fillTripToFrance(app);
  await pressExactButton(app, 'common.save');
  await captureScreen('home-no-rows');
  await app.pressButton(/^\d+%/);
  await captureScreen('checklist-no-rows');
});

for (const sample of ['paris', 'bangkok', 'longText']) {
  test(`checklist of ${sample}`, async ({ app, captureScreen }) => {
    await app.openPreview({ sample });
    await app.pressButton(/^\d+%/);
    await captureScreen(`checklist-${sample}`);
  });
}
