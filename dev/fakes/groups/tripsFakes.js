export function createTripsFakes() {
  return {};
}
