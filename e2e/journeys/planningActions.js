// Steps that the planning journeys share. `app` is the fixture from previewTest.js.
import { expect } from '@playwright/test';

import { fillTrip, pickAirport, pressExactButton } from '../editorActions';

export async function startTrip(app, countryName) {
  await app.openPreview();
  await pressExactButton(app, 'home.createTrip');
  await fillTrip(app, countryName);
}

export async function saveEditor(page) {
  const saveButton = await page.getByRole('button', { name: '保存', exact: true }).elementHandle();
  await saveButton.click();
  await saveButton.waitForElementState('hidden');
}

/** Fills Flight Editor. An airport or `departureDate` that is left out keeps its prefill. */
export async function fillFlight(app, flight) {
  await app.enterText('便名', flight.flightNo);
  if (flight.from) await pickAirport(app, 'flights.from', flight.from, flight.from);
  if (flight.to) await pickAirport(app, 'flights.to', flight.to, flight.to);
  if (flight.departureDate) await app.pickDateTime('出発日', flight.departureDate);
  await app.pickDateTime('出発時刻', flight.departureTime);
  await app.pickDateTime('到着日', flight.arrivalDate);
  await app.pickDateTime('到着時刻', flight.arrivalTime);
}

export async function enterTexts(app, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await app.enterText(label, text);
}

/** Opens the card behind `buttonName`, checks that it shows `expectedTexts`, and closes it. */
export async function expectCardTexts(app, page, buttonName, expectedTexts) {
  // The screens under Show Mode stay in the page, hidden only from assistive technology.
  const topScreenElements = page.locator(':not([aria-hidden="true"] *)');

  await app.pressButton(buttonName);
  for (const text of expectedTexts) {
    await expect(page.getByText(text).and(topScreenElements).first()).toBeVisible();
  }
  await pressExactButton(app, 'common.close');
}
