export function createCardsFakes() {
  return {};
}
