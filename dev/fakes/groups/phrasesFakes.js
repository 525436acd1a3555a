export function createPhrasesFakes() {
  return {};
}
