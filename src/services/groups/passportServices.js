export function createPassportServices() {
  return {};
}
