import { fillTrip, pressExactButton } from '../editorActions';

/** Creates a trip to `countryName` from 3 to 9 May 2027, starting from an empty Home. */
export async function createTrip(app, page, countryName) {
  await pressExactButton(app, 'home.createTrip');
  await fillTrip(app, countryName);
  await pressExactButton(app, 'common.save');
  await page.getByRole('button', { name: app.t('home.editTrip'), exact: true }).waitFor();
}
