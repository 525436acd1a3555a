export function createTripsServices() {
  return {};
}
