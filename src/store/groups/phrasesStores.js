export async function createPhrasesStores() {
  return {};
}
