// Each table is required on first use, because together they are the app's largest data.
const SCENE_LOADERS = {
  basics: () => require('./phrases/basics.json'),
  immigration: () => require('./phrases/immigration.json'),
  hotel: () => require('./phrases/hotel.json'),
  taxi: () => require('./phrases/taxi.json'),
  transport: () => require('./phrases/transport.json'),
  restaurant: () => require('./phrases/restaurant.json'),
  shopping: () => require('./phrases/shopping.json'),
  health: () => require('./phrases/health.json'),
  emergency: () => require('./phrases/emergency.json'),
};

export const SCENES = Object.keys(SCENE_LOADERS);

/** Returns the phrases that `scene` lists. Those that only answer another phrase are left out. */
export function listScenePhrases(scene) {
  return SCENE_LOADERS[scene]().filter((phrase) => !phrase.isReplyOnly);
}

/** Returns the phrase with the id `<scene>.<name>`, or undefined if this version has none. */
export function getPhrase(phraseId) {
  const scene = SCENES.find((name) => phraseId.startsWith(`${name}.`));
  return scene && SCENE_LOADERS[scene]().find((phrase) => phrase.id === phraseId);
}
