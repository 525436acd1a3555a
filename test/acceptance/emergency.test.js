import { screen } from '@testing-library/react-native';

import { buildDietProfile, buildTrip } from '../../dev/fixtures/factories';
import { bangkokTrip, shanghaiTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectRadio } from '../userActions';

async function openTools(options) {
  const { services } = await renderApp({
    trips: [buildTrip({ destinationCode: 'KR' })],
    ...options,
  });
  await openTab('Tools');
  return services;
}

async function openEmergency(options) {
  const services = await openTools(options);
  await pressButton('SOS');
  return services;
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('acceptance check 7: the police number of Korea', () => {
  it('opens the confirm dialog', async () => {
    await openEmergency();

    await pressButton('Police 112');

    expect(
      await screen.findByRole('heading', { name: 'Call the police (South Korea)?' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', []],
    ['Call', ['112']],
  ])('on %s dials %j', async (buttonName, expected) => {
    const { dialer } = await openEmergency();
    await pressButton('Police 112');

    await pressButton(buttonName);

    expect(dialer.dialedNumbers).toEqual(expected);
  });
});

describe('call dialog', () => {
  it('also confirms a number on the Tools tab', async () => {
    const { dialer } = await openTools();

    await pressButton('Ambulance 119');
    await screen.findByRole('button', { name: 'Call' });

    expect(dialer.dialedNumbers).toEqual([]);
  });

  it('dials the embassy for a mission without a phone', async () => {
    const { dialer } = await openEmergency({ trips: [buildTrip()] });
    await pressButton(/in Marseille/);

    await pressButton('Call');

    expect(dialer.dialedNumbers).toEqual(['+33148886200']);
  });

  it('warns about a single-source number', async () => {
    await openEmergency({ trips: [buildTrip()] });

    await pressButton(/in Lyon/);

    expect(await screen.findByText('This number was found in only one source.')).toBeOnTheScreen();
  });

  it('offers only Copy number when the device cannot call', async () => {
    await openEmergency({ calling: 'unavailable' });

    await pressButton('Police 112');
    await screen.findByRole('button', { name: 'Copy number' });

    expect(queryButton(/^(Call|Cancel)$/)).toBeNull();
  });

  it('copies the dial string', async () => {
    const { clipboard } = await openEmergency({ calling: 'unavailable' });
    await pressButton(/^Embassy of Japan/);

    await pressButton('Copy number');

    expect(await clipboard.readText()).toBe('+82221705200');
  });

  it.each(['Copy number', 'Call'])('offers %s after the dialer fails to open', async (name) => {
    await openEmergency({ calling: 'failing' });
    await pressButton('Police 112');

    await pressButton('Call');
    await screen.findByText(/^If the call did not start/);

    expect(queryButton(name)).toBeEnabled();
  });
});

describe('country', () => {
  it('defaults to that of the latest check-in', async () => {
    await openEmergency({ trips: [shanghaiTrip], now: '2027-05-07T03:00Z' });

    expect(queryButton('Country: Hong Kong')).toBeOnTheScreen();
  });

  it('offers the one being left on the day of a border crossing', async () => {
    await openEmergency({ trips: [shanghaiTrip], now: '2027-05-05T23:00Z' });

    await selectRadio('China');

    expect(queryButton('Ambulance 120')).toBeOnTheScreen();
  });

  it('is not assumed on Tools on the day of a border crossing', async () => {
    await openTools({ trips: [shanghaiTrip], now: '2027-05-05T23:00Z' });

    expect(queryButton(/^Police/)).toBeNull();
  });

  it('can be changed', async () => {
    await openEmergency();

    await pressButton(/^Country: /);
    await selectRadio('Australia');

    expect(queryButton('Police 000')).toBeOnTheScreen();
  });

  it.each([
    ['Tools', openTools],
    ['Emergency', openEmergency],
  ])('is not assumed on %s without a trip', async (screenName, openScreen) => {
    await openScreen({ trips: [] });

    expect(queryButton(/^Police/)).toBeNull();
  });

  it('can be chosen without a trip', async () => {
    await openEmergency({ trips: [] });

    await pressButton('Thailand');

    expect(queryButton('Ambulance 1669')).toBeOnTheScreen();
  });

  it('has its compiled date shown with the advice to check locally', async () => {
    await openEmergency();

    expect(screen.getByText(/^Compiled on \d+ \w+ \d{4}\..*check local sources/)).toBeOnTheScreen();
  });
});

describe('help cards', () => {
  it('links an allergy card to the ambulance number of the current country', async () => {
    const dietProfiles = [buildDietProfile({ items: ['egg'], severity: 'severe' })];
    await renderApp({
      trips: [buildTrip({ ...shanghaiTrip, dietProfiles })],
      now: '2027-05-07T03:00Z',
    });
    await pressButton('Cards');
    await pressButton(/^Allerg/);

    await pressButton('Reaction help');

    expect(await screen.findByText('999')).toBeOnTheScreen();
  });

  it('shows the allergens of a severe profile in Show Mode', async () => {
    await openEmergency({ trips: [bangkokTrip] });
    await pressButton(/^Help cards/);

    await pressButton(/^Allergic reaction/);

    expect(await screen.findByText('ถั่วลิสง')).toBeOnTheScreen();
  });
});

describe('lost-passport guide without a trip', () => {
  async function openGuide(countryName = 'Spain') {
    const services = await openEmergency({ trips: [] });
    await pressButton(countryName);
    await pressButton(/^Lost passport/);
    return services;
  }

  it('shows the theft card in the language of the chosen country', async () => {
    await openGuide();

    await pressButton(/^Theft report/);

    expect(await screen.findByText('Me han robado el pasaporte.')).toBeOnTheScreen();
  });

  it.each([
    ['China', /exit visa/],
    ['Vietnam', /exit stamp/],
    ['Taiwan', /National Immigration Agency/],
  ])('names the extra step in %s', async (countryName, expectedText) => {
    await openGuide(countryName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('calls a mission of the chosen country', async () => {
    const { dialer } = await openGuide();
    await pressButton('Phone numbers');
    await pressButton(/in Barcelona/);

    await pressButton('Call');

    expect(dialer.dialedNumbers).toEqual(['+34932803433']);
  });
});
