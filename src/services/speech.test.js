import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const OPTIONS = { voice: { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' }, rate: 0.75 };
const ONE_MINUTE_MS = 60_000;

/** Resolves once the library has the utterance. `outcome` gives `'ended'` or the error's message. */
async function startSpeaking(speech = createSpeech()) {
  const outcome = speech.speak('你好', OPTIONS).then(
    () => 'ended',
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, nativeOptions: Speech.speak.mock.lastCall?.[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Speech.stop.mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

describe('speak', () => {
  it('passes the voice, the rate and its own audio session', async () => {
    const { nativeOptions } = await startSpeaking();

    expect(nativeOptions).toMatchObject({
      voice: 'cmn-tw-x-ctc-local',
      rate: 0.75,
      useApplicationAudioSession: false,
    });
  });

  it('passes the whole tag on iOS and the bare language on Android', async () => {
    const { nativeOptions } = await startSpeaking();

    expect(nativeOptions.language).toBe(Platform.select({ ios: 'zh-TW', android: 'zh' }));
  });

  it('waits until the previous utterance has stopped', async () => {
    Speech.stop.mockReturnValue(new Promise(() => {}));

    await startSpeaking();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('speaks only the last of two immediate calls', async () => {
    const speech = createSpeech();

    speech.speak('謝謝', OPTIONS);
    await startSpeaking(speech);

    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['你好']);
  });

  it.each(['onDone', 'onStopped'])('resolves at %s, however long it spoke', async (eventName) => {
    const { outcome, nativeOptions } = await startSpeaking();

    nativeOptions.onStart();
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    nativeOptions[eventName]();

    expect(await outcome).toBe('ended');
  });

  it('resolves on stop without an event from the engine', async () => {
    const speech = createSpeech();
    const { outcome } = await startSpeaking(speech);

    await speech.stop();

    expect(await outcome).toBe('ended');
  });

  it('rejects on an engine error', async () => {
    const { outcome, nativeOptions } = await startSpeaking();

    nativeOptions.onError(new Error('synthesis failed'));

    expect(await outcome).toBe('synthesis failed');
  });

  it('rejects when the engine never starts', async () => {
    const { outcome } = await startSpeaking();

    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

    expect(await outcome).toMatch('did not start');
  });
});

describe('listVoices', () => {
  it('resolves with the voices of the engine', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([OPTIONS.voice]);

    expect(await createSpeech().listVoices()).toEqual([OPTIONS.voice]);
  });

  it('rejects when the engine never answers', async () => {
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

    const voicesPromise = createSpeech().listVoices();
    jest.advanceTimersByTime(ONE_MINUTE_MS);

    await expect(voicesPromise).rejects.toThrow('voice query exceeded');
  });
});
