import { pickOption, pressExactButton } from '../editorActions';

/** Creates a trip to `countryName` from 3 to 9 May 2027, starting from an empty Home. */
export async function createTrip(app, page, countryName) {
  await pressExactButton(app, 'home.createTrip');
  await pickOption(app, 'tripEditor.destination', countryName);
  await app.pickDateTime(app.t('tripEditor.startDate'), '2027-05-03');
  await app.pickDateTime(app.t('tripEditor.endDate'), '2027-05-09');
  await pressExactButton(app, 'common.save');
  await page.getByRole('button', { name: app.t('home.editTrip'), exact: true }).waitFor();
}
