export async function createTransferStores() {
  return {};
}
