export function createPassportFakes() {
  return {};
}
