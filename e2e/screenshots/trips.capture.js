import { fillTripToFrance, openPicker, pressExactButton } from '../editorActions';
import { test } from './captureTest';

async function openTripEditor(app, parameters) {
  await app.openPreview({ sample: 'paris', ...parameters });
  await pressExactButton(app, 'home.editTrip');
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}

test('new trip', async ({ app, captureScreen, page }) => {
  await app.openPreview();
  await pressExactButton(app, 'home.createTrip');
  await captureScreen('trip-new');
  await pressExactButton(app, 'common.save');
  await captureScreen('trip-new-errors');
  await openPicker(app, 'tripEditor.destination');
  // react-native-element-dropdown has no prop that names its Modal; the list inside it is named.
  await captureScreen('trip-country-picker', { ignoredRules: ['aria-dialog-name'] });
  await pressExactButton(app, 'common.close');
  await openPicker(app, 'tripEditor.occupation');
  await captureScreen('trip-occupation-sheet');
  await app.pressByRole('radio', /会社員|Company employee/);
  await scrollToHeading(page, app.t('flights.title'));
  await captureScreen('trip-new-sections');
  await pressExactButton(app, 'common.back');
  await captureScreen('trip-unsaved-changes');
});

test('second trip', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'paris' });
  await pressExactButton(app, 'home.shelf');
  await pressExactButton(app, 'tripEditor.newTitle');
  await fillTripToFrance(app);
  await pressExactButton(app, 'tripEditor.addDiet');
  await captureScreen('trip-save-first');
});

test('saved trip', async ({ app, captureScreen, page }) => {
  await openTripEditor(app);
  await captureScreen('trip-edit');
  await scrollToHeading(page, app.t('flights.title'));
  await captureScreen('trip-sections');
  await scrollToHeading(page, app.t('tripEditor.diet'));
  await captureScreen('trip-actions');
  await app.pressButton(app.t('rows.delete', { title: 'Hôtel des Lilas' }));
  await captureScreen('trip-delete-row');
});

test('trip with the longest text', async ({ app, captureScreen, page }) => {
  await openTripEditor(app, { sample: 'longText' });
  await captureScreen('trip-long-text');
  await scrollToHeading(page, app.t('flights.title'));
  await captureScreen('trip-sections-long-text');
  await app.pressButton(/^Grand Hôtel/);
  await captureScreen('stay-long-text');
});

test('flight', async ({ app, captureScreen }) => {
  await openTripEditor(app);
  await app.pressButton(/^NH216/);
  await captureScreen('flight-edit');
  await app.pickDateTime(app.t('flights.departureDate'), '2027-05-10');
  await captureScreen('flight-outside-trip');
  await openPicker(app, 'flights.from');
  await captureScreen('flight-airport-sheet');
  await app.enterText(app.t('airports.search'), 'ビアリッツ');
  await captureScreen('flight-airport-not-found');
});

test('stay', async ({ app, captureScreen, page }) => {
  await openTripEditor(app);
  await pressExactButton(app, 'stays.add');
  await captureScreen('stay-new');
  await app.enterText(app.t('addressSearch.label'), 'Hôtel des Lilas');
  await page.getByText(app.t('addressSearch.credit')).waitFor();
  await captureScreen('stay-address-results');
  await app.pressButton(/^Villa des Lilas/);
  await app.pickDateTime(app.t('stays.checkIn'), '2027-05-02');
  await app.enterText(app.t('stays.guestName'), 'やまだ はなこ');
  await captureScreen('stay-warnings');
  await scrollToHeading(page, app.t('stays.taxiSection'));
  await captureScreen('stay-taxi-section');
});

test('stay while offline', async ({ app, captureScreen, page }) => {
  await openTripEditor(app, { geocoder: 'offline' });
  await app.pressButton(/^Hôtel des Lilas/);
  await app.enterText(app.t('addressSearch.label'), 'Hôtel des Lilas Paris');
  await page.getByText(app.t('addressSearch.failed')).waitFor();
  await app.pickDateTime(app.t('stays.checkOut'), '2027-05-03');
  await captureScreen('stay-offline-error');
});

test('place', async ({ app, captureScreen }) => {
  await openTripEditor(app);
  await app.pressButton(/^オルセー美術館/);
  await captureScreen('place-edit');
  await app.enterText(app.t('editor.localName'), '');
  await app.pickDateTime(app.t('common.date'), '2027-05-12');
  await captureScreen('place-warnings');
});

test('shelf', async ({ app, captureScreen }) => {
  await app.openPreview({ sample: 'paris' });
  await pressExactButton(app, 'home.shelf');
  await captureScreen('shelf');
  await app.pressButton(`${app.t('shelf.duplicate')}: 台北`);
  await captureScreen('shelf-duplicate');
  await pressExactButton(app, 'common.cancel');
  await app.pressButton(`${app.t('shelf.delete')}: 台北`);
  await captureScreen('shelf-delete');
  await pressExactButton(app, 'common.cancel');
  await app.pressButton(`${app.t('shelf.restore')}: 台北`);
  await captureScreen('shelf-restored');
});

test('empty shelf', async ({ app, captureScreen }) => {
  await app.openPreview();
  await pressExactButton(app, 'home.shelf');
  await captureScreen('shelf-empty');
});
