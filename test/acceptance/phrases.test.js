import { screen } from '@testing-library/react-native';

import { buildStay, buildTrip } from '../../dev/fixtures/factories';
import { getPhrase } from '../../src/data/phrases';
import { openItalianPhrases, pressItalianPhrase, searchFor } from '../phraseActions';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressByRole, selectRadio } from '../userActions';

const heardQuestion = getPhrase('hotel.haveReservation');
const toiletQuestion = getPhrase('basics.whereIsToilet');

const queryPhrase = (phrase) => screen.queryByRole('button', { name: phrase.translations.it.text });
const toggleFavorite = (phrase) => pressByRole('checkbox', `Favourite: ${phrase.ja}`);

describe('Phrases tab', () => {
  it('acceptance check 9: an Italian "hear" phrase expands to replies with kana', async () => {
    await openItalianPhrases();
    await selectRadio('Hotel');
    const reply = getPhrase(heardQuestion.replies[0]);

    await pressItalianPhrase(heardQuestion);

    expect(queryPhrase(reply)).toHaveTextContent(reply.translations.it.kana, { exact: false });
  });

  it('acceptance check 9: the speaker plays the phrase with an Italian voice', async () => {
    const { services } = await openItalianPhrases();
    await selectRadio('Hotel');

    await pressButton(`Speak: ${heardQuestion.ja}`);

    expect(services.speech.utterances).toEqual([
      { text: heardQuestion.translations.it.text, language: 'it-IT', rate: 1 },
    ]);
  });

  it('collapses the replies on a second tap', async () => {
    await openItalianPhrases();
    await selectRadio('Hotel');

    await pressItalianPhrase(heardQuestion);
    await pressItalianPhrase(heardQuestion);

    expect(queryPhrase(getPhrase(heardQuestion.replies[0]))).toBeNull();
  });

  it('starts in English without a trip', async () => {
    await renderApp();

    await openTab('Phrases');

    expect(screen.getByRole('button', { name: 'Language: English' })).toBeOnTheScreen();
  });

  it('follows and names the country of the latest check-in', async () => {
    const stays = [buildStay({ checkIn: '2027-05-03', checkOut: '2027-05-06', countryCode: 'IT' })];
    await renderApp({
      trips: [buildTrip({ destinationCode: 'FR', stays })],
      now: '2027-05-04T03:00Z',
    });

    await openTab('Phrases');

    expect(screen.getByRole('button', { name: 'Language: Italian' })).toBeOnTheScreen();
    expect(screen.getByText('For Italy')).toBeOnTheScreen();
  });
});

describe('phrase search', () => {
  it('finds a phrase outside the selected scene', async () => {
    await openItalianPhrases();
    await selectRadio('Taxi');

    await searchFor('といれ');

    expect(queryPhrase(toiletQuestion)).toBeOnTheScreen();
  });

  it('leads from no results back to the selected scene', async () => {
    await openItalianPhrases();
    await selectRadio('Hotel');
    await searchFor('qqqq');

    await pressButton('Browse by scene');

    expect(queryPhrase(heardQuestion)).toBeOnTheScreen();
  });
});

describe('favourite phrases', () => {
  it('lists a starred phrase', async () => {
    await openItalianPhrases();

    await toggleFavorite(toiletQuestion);
    await selectRadio('Favourites');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(
      `Favourite: ${toiletQuestion.ja}`,
    );
  });

  it('shows the empty state once the last star is removed', async () => {
    await openItalianPhrases();
    await toggleFavorite(toiletQuestion);
    await selectRadio('Favourites');

    await toggleFavorite(toiletQuestion);

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('a phrase in Show Mode', () => {
  it('shows in Japanese the reply that the other person taps', async () => {
    await openItalianPhrases();
    await pressItalianPhrase(toiletQuestion);
    const reply = getPhrase(toiletQuestion.replies[1]);

    await selectRadio(reply.translations.it.text);

    expect(screen.getByText(reply.ja)).toBeOnTheScreen();
  });

  it('forgets the reply when the card is closed', async () => {
    await openItalianPhrases();
    await pressItalianPhrase(toiletQuestion);
    await selectRadio(getPhrase(toiletQuestion.replies[1]).translations.it.text);

    await pressButton('Close');
    await pressItalianPhrase(toiletQuestion);

    expect(screen.queryByText('Their reply')).toBeNull();
  });

  it('opens the answer that the traveller chooses as its own card', async () => {
    const { services } = await openItalianPhrases();
    await selectRadio('Hotel');
    await pressItalianPhrase(heardQuestion);
    await pressButton('Show full screen');
    const reply = getPhrase(heardQuestion.replies[0]);

    await pressItalianPhrase(reply);
    await pressByRole('switch', 'Speak');

    expect(services.speech.utterances[0].text).toBe(reply.translations.it.text);
  });
});
