export async function createPassportStores() {
  return {};
}
