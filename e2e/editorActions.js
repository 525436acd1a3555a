// Steps that the trip specs and captures share. `app` is the fixture from previewTest.js.

/** Presses the button whose whole name is the interface text `key`. */
export function pressExactButton(app, key) {
  return app.pressButton(new RegExp(`^${app.t(key)}$`));
}

export function openPicker(app, labelKey) {
  return app.pressButton(`${app.t(labelKey)}: `);
}

export async function pickOption(app, labelKey, optionName) {
  await openPicker(app, labelKey);
  await app.pressByRole('radio', optionName);
}

export async function pickAirport(app, labelKey, query, code) {
  await openPicker(app, labelKey);
  await app.enterText(app.t('airports.search'), query);
  await app.pressButton(new RegExp(`^${code} `));
}

/** Fills a new trip's required fields: `countryName`, 3 to 9 May 2027. */
export async function fillTrip(app, countryName) {
  await pickOption(app, 'tripEditor.destination', countryName);
  await app.pickDateTime(app.t('tripEditor.startDate'), '2027-05-03');
  await app.pickDateTime(app.t('tripEditor.endDate'), '2027-05-09');
}

export function fillTripToFrance(app) {
  return fillTrip(app, /フランス|France/);
}
