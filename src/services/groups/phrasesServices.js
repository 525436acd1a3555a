export function createPhrasesServices() {
  return {};
}
