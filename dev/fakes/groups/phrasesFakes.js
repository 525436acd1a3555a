import { createFakeSpeech } from '../createFakeSpeech';

export function createPhrasesFakes(options) {
  return { speech: createFakeSpeech(options) };
}
