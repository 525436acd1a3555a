import { screen, within } from '@testing-library/react-native';

import { buildDietProfile, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { findActiveTrip } from '../../src/db/tripRepository';
import { renderApp } from '../renderApp';
import { enterText, pressButton, pressByRole, selectRadio } from '../userActions';

/** Opens Cards for a trip to Thailand, and returns a function that reads its saved profiles. */
async function openCards(profiles = [], tripValues = {}) {
  const dietProfiles = profiles.map(buildDietProfile);
  const trip = buildTrip({ destinationCode: 'TH', dietProfiles, ...tripValues });
  const { connection } = await renderApp({ trips: [trip] });
  await pressButton('Cards');
  return async () => (await findActiveTrip(connection)).dietProfiles;
}

async function pickFromSheet(query, itemName) {
  await pressButton('More foods and diets');
  await enterText('Search foods', query);
  await pressByRole('checkbox', itemName);
  await pressButton(/^Done/);
}

async function showAllergyCard() {
  await pressButton(/Allergy and diet/);
  return within(await screen.findByTestId('card'));
}

it('acceptance check 11: severe shellfish shows Thai, English and the severity line', async () => {
  await openCards();
  await pressButton('Make a card');
  await pickFromSheet('shellfish', /^Shellfish/);
  await selectRadio('Shellfish (shrimp, prawns, crab, molluscs): Life-threatening');
  await pressButton('Save');

  const card = await showAllergyCard();

  expect(card.getByText('กุ้ง ปู หอย')).toBeOnTheScreen();
  expect(card.getByText('Shellfish (shrimp, prawns, crab, molluscs)')).toBeOnTheScreen();
  expect(card.getByText('อาจเป็นอันตรายถึงชีวิต')).toBeOnTheScreen();
  expect(card.getByText('This can be life-threatening.')).toBeOnTheScreen();
});

describe('Cards', () => {
  it('shows "No restrictions" as answered after one tap', async () => {
    await openCards();

    await pressButton('No restrictions');

    expect(await screen.findByRole('button', { name: 'Me: No restrictions' })).toBeOnTheScreen();
  });

  it("opens the allergy card in the language of today's country", async () => {
    const stay = buildStay({ checkIn: '2027-03-31', checkOut: '2027-04-03', countryCode: 'HK' });
    const tripValues = { destinationCode: 'CN', startDate: '2027-03-28', stays: [stay] };
    await openCards([{ items: ['cheese'] }], tripValues);

    const card = await showAllergyCard();

    expect(card.getByText('芝士')).toBeOnTheScreen();
  });
});

it("gives both countries' ambulance numbers on the reaction card of a travel day", async () => {
  const stay = buildStay({ checkIn: '2027-04-01', checkOut: '2027-04-03', countryCode: 'HK' });
  const tripValues = { destinationCode: 'CN', startDate: '2027-03-28', stays: [stay] };
  await openCards([{ items: ['egg'], severity: 'severe' }], tripValues);
  await showAllergyCard();

  await pressButton('Reaction help');

  expect(await screen.findByTestId('card')).toHaveTextContent(/China: 120Hong Kong: 999/);
});

describe('Allergy Editor', () => {
  it('saves a different severity for one item', async () => {
    const readProfiles = await openCards([{ items: ['egg', 'pork'], severity: 'severe' }]);
    await pressButton('Me: Edit card');

    await selectRadio('Pork: Avoid');
    await pressButton('Save');

    expect(await readProfiles()).toMatchObject([
      { severity: 'severe', severityOverrides: { pork: 'avoid' } },
    ]);
  });

  it('previews the card in Japanese', async () => {
    await openCards();
    await pressButton('Make a card');

    await selectRadio('Child');
    await pressByRole('checkbox', 'Eggs');
    await selectRadio('Eggs: Avoid');

    expect(await screen.findByText('私の子どもは次のものを食べられません。')).toBeOnTheScreen();
  });

  it('turns a typed alias into its item and keeps the other text', async () => {
    const readProfiles = await openCards();
    await pressButton('Make a card');

    await enterText('Not on the list', '蕎麦、durian');
    await selectRadio('Avoid');
    await pressButton('Pick Buckwheat');
    await pressButton('Save');

    expect(await readProfiles()).toMatchObject([{ items: ['buckwheat'], freeText: 'durian' }]);
  });

  it('warns about free text in Japanese', async () => {
    await openCards();
    await pressButton('Make a card');

    await enterText('Not on the list', 'ドリアン');

    expect(screen.getByText(/Staff may misread Japanese/)).toBeOnTheScreen();
  });

  it('does not take an untouched form as "No restrictions"', async () => {
    const readProfiles = await openCards();
    await pressButton('Make a card');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Pick a food/);
    expect(await readProfiles()).toEqual([]);
  });

  it('does not save a food whose severity was not chosen', async () => {
    const readProfiles = await openCards();
    await pressButton('Make a card');

    await pressByRole('checkbox', 'Eggs');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Choose Avoid or Life-threatening/);
    expect(await readProfiles()).toEqual([]);
  });

  it('has no preselected severity for a profile saved with "No restrictions"', async () => {
    await openCards([{}]);
    await pressButton('Me: No restrictions');

    await pressByRole('switch', 'No restrictions');

    expect(screen.getByRole('radio', { name: 'Avoid' })).not.toBeChecked();
  });

  it('saves a diet of choice without a severity', async () => {
    const readProfiles = await openCards();
    await pressButton('Make a card');

    await pickFromSheet('halal', /^Halal/);
    await pressButton('Save');

    expect(await readProfiles()).toMatchObject([{ items: ['halal'], severity: 'avoid' }]);
  });

  it('empties a profile saved with "No restrictions"', async () => {
    const readProfiles = await openCards([{ items: ['egg'], freeText: 'durian' }]);
    await pressButton('Me: Edit card');

    await pressByRole('switch', 'No restrictions');
    await pressButton('Save');

    expect(await readProfiles()).toMatchObject([{ items: [], freeText: null }]);
  });

  it('keeps the picked items when "No restrictions" is turned off again', async () => {
    await openCards();
    await pressButton('Make a card');
    await pressByRole('checkbox', 'Eggs');

    await pressByRole('switch', 'No restrictions');
    await pressByRole('switch', 'No restrictions');

    expect(screen.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  });

  it('offers no second profile for the traveller', async () => {
    await openCards([{ items: ['pork'] }]);

    await pressButton('Add a person');

    expect(await screen.findByRole('radio', { name: 'Child' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Me' })).toBeNull();
  });

  it('deletes only the person being edited', async () => {
    const child = { personType: 'child', personName: 'Haru', items: ['egg'] };
    const readProfiles = await openCards([{ items: ['pork'] }, child]);
    await pressButton('Me: Edit card');

    await pressButton('Delete this person');
    await pressButton('Delete');

    expect(await readProfiles()).toMatchObject([child]);
  });
});
