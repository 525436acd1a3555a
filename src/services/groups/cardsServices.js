export function createCardsServices() {
  return {};
}
