import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDietProfile, buildPlace, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { renderApp } from '../renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
  selectRadio,
  waitForTransition,
} from '../userActions';

const tripWithStay = buildTrip({ stays: [buildStay({ name: 'Hôtel des Lilas' })] });

async function openCard(cardName, trip = tripWithStay) {
  const { services } = await renderApp({ trips: [trip] });
  await pressButton('Cards');
  await pressButton(cardName);
  return services;
}

describe('card text', () => {
  it('shows English under the local language', async () => {
    await openCard('Immigration');

    expect(screen.getByTestId('card')).toHaveTextContent(/7 jours7 days/);
  });

  it('prints a word once when its English is the same', async () => {
    await openCard('Immigration', buildTrip({ purpose: 'transit' }));

    expect(screen.getAllByText('Transit')).toHaveLength(1);
  });

  it('switches to the chosen language', async () => {
    await openCard('Immigration');

    await pressButton('Language: French');
    await selectRadio('Korean');

    expect(screen.getByText('관광')).toBeOnTheScreen();
  });

  it('switches to English with one tap', async () => {
    await openCard('Immigration');

    await selectRadio('English');

    expect(screen.getByTestId('card')).not.toHaveTextContent(/jours/);
  });

  it('keeps a language from the sheet one tap away', async () => {
    await openCard('Immigration');
    await pressButton('Language: French');
    await selectRadio('Korean');

    await selectRadio('English');

    expect(screen.getByRole('radio', { name: 'Korean' })).not.toBeChecked();
  });

  it('shows the Japanese gloss only on request', async () => {
    await openCard('Immigration');
    expect(screen.queryByText('観光')).toBeNull();

    await pressByRole('switch', 'Japanese');

    expect(screen.getByText('観光')).toBeOnTheScreen();
  });

  it('turns 180 degrees on request', async () => {
    await openCard('Immigration');

    await pressByRole('switch', 'Turn');

    expect(screen.getByTestId('card')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
  });

  it('draws typed Chinese in the Chinese font', async () => {
    await openCard(
      'Destination',
      buildTrip({
        destinationCode: 'CN',
        places: [buildPlace({ localName: '直走', isDestinationCard: true })],
      }),
    );

    expect(screen.getByText('直走')).toHaveStyle({ fontFamily: 'NotoSansSC-SemiBold' });
  });
});

describe('the card list', () => {
  it.each([
    ['FR', 'Language: French'],
    ['IT', 'Language: Local language'],
  ])('with a stay in %s has the picker "%s"', async (countryCode, expectedName) => {
    await renderApp({ trips: [buildTrip({ stays: [buildStay({ countryCode })] })] });

    await pressButton('Cards');

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('a link to another card', () => {
  it('opens it once on a double tap', async () => {
    const dietProfiles = [buildDietProfile({ items: ['egg'], severity: 'severe' })];
    await openCard(/^Allergy/, buildTrip({ dietProfiles }));
    const link = screen.getByRole('button', { name: 'Reaction help' });

    await act(async () => {
      fireEvent.press(link);
      fireEvent.press(link);
    });
    await waitForTransition();
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Reaction help' })).toBeOnTheScreen();
  });
});

describe('editing from a card', () => {
  it('returns to the card with the value that was missing', async () => {
    await openCard('Check-in');

    await pressButton('Enter booking number');
    await enterText('Booking number', 'AB-123');
    await pressButton('Save');

    expect(await screen.findByTestId('card')).toHaveTextContent(/AB-123/);
  });

  it("returns to the card list after the card's stay is deleted", async () => {
    await openCard('Check-in');

    await pressButton('Enter booking number');
    await pressButton(/^Delete/);
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Cards' })).toBeOnTheScreen();
  });
});

describe('display settings', () => {
  it('keep the screen awake, bright and free to rotate', async () => {
    const { screenController } = await openCard('Immigration');

    expect(screenController.state).toMatchObject({
      orientation: 'any',
      isKeptAwake: true,
      isBrightnessRaised: true,
    });
  });

  it.each(['Close', 'Enter booking number'])('are restored after "%s"', async (buttonName) => {
    const { screenController } = await openCard('Check-in');

    await pressButton(buttonName);

    expect(screenController.state).toMatchObject({
      orientation: 'portrait',
      isKeptAwake: false,
      isBrightnessRaised: false,
    });
  });

  it('restore the brightness while the app is inactive', async () => {
    const { appState, screenController } = await openCard('Immigration');

    await act(async () => appState.setState('inactive'));

    expect(screenController.state.isBrightnessRaised).toBe(false);
  });

  it('lock landscape on request', async () => {
    const { screenController } = await openCard('Immigration');

    await pressButton('Show in landscape');

    expect(screenController.state.orientation).toBe('landscape');
  });
});
