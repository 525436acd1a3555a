import { createSpeech } from '../speech';

export function createPhrasesServices() {
  return { speech: createSpeech() };
}
