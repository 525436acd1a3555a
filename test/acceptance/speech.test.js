import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeSpeech } from '../../dev/fakes/createFakeSpeech';
import { getPhrase } from '../../src/data/phrases';
import { openItalianPhrases, pressItalianPhrase } from '../phraseActions';
import { openTab, pressButton, selectRadio } from '../userActions';

const phrase = getPhrase('basics.whereIsToilet');
const SPEAKER_NAME = `Speak: ${phrase.ja}`;

const getSpeaker = () => screen.getByRole('button', { name: SPEAKER_NAME });
const setAppState = (services, state) => act(async () => services.appState.setState(state));

async function selectEnglish() {
  await pressButton('Language: Italian');
  await selectRadio('English');
}

describe('playback', () => {
  it('uses the stored rate', async () => {
    const { services } = await openItalianPhrases({ settings: { speechRate: 0.75 } });

    await pressButton(SPEAKER_NAME);

    expect(services.speech.utterances[0].rate).toBe(0.75);
  });

  it('mentions silent mode the first time', async () => {
    await openItalianPhrases();

    await pressButton(SPEAKER_NAME);

    expect(await screen.findByText(/Check silent mode/)).toBeOnTheScreen();
  });

  it('resets the button when the utterance ends', async () => {
    const { services } = await openItalianPhrases();
    await pressButton(SPEAKER_NAME);

    await act(services.speech.stop);

    expect(getSpeaker()).toBeOnTheScreen();
  });

  it.each([
    ['its button is pressed again', () => pressButton('Stop speaking')],
    ['another tab opens', () => openTab('Trip')],
    ['the language changes', selectEnglish],
    ['the app is left', (services) => setAppState(services, 'background')],
  ])('stops when %s', async (description, interrupt) => {
    const { services } = await openItalianPhrases();
    await pressButton(SPEAKER_NAME);

    await interrupt(services);

    expect(services.speech.state.isSpeaking).toBe(false);
  });

  it.each(['listVoices', 'speak'])('suggests a restart when %s rejects', async (methodName) => {
    const speech = {
      ...createFakeSpeech(),
      [methodName]: () => Promise.reject(new Error('timeout')),
    };
    await openItalianPhrases({ services: { speech } });

    await pressButton(SPEAKER_NAME);

    expect(await screen.findByText(/Close the app and open it again/)).toBeOnTheScreen();
  });
});

describe('a missing voice', () => {
  it('disables the speaker', async () => {
    await openItalianPhrases({ missingVoice: 'it' });

    expect(getSpeaker()).toBeDisabled();
  });

  it('gives the installation steps of this platform', async () => {
    await openItalianPhrases({ missingVoice: 'it' });

    await pressButton(/No Italian voice is installed/);

    expect(
      screen.getByText(Platform.select({ ios: /Spoken Content/, android: /Install voice data/ })),
    ).toBeOnTheScreen();
  });

  it('is explained in Show Mode', async () => {
    await openItalianPhrases({ missingVoice: 'it' });
    await pressItalianPhrase(phrase);

    await pressButton('No voice');

    expect(
      screen.getByRole('heading', { name: 'No Italian voice is installed' }),
    ).toBeOnTheScreen();
  });

  it('is found after the user installs it and returns', async () => {
    const { services } = await openItalianPhrases({ missingVoice: 'it' });

    services.speech.state.missingVoice = null;
    await setAppState(services, 'active');

    expect(getSpeaker()).toBeEnabled();
  });
});
