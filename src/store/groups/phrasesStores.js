import { createSpeechStore } from '../speechStore';

export async function createPhrasesStores(database, services) {
  return { speechStore: createSpeechStore(services) };
}
