export function createTransferFakes() {
  return {};
}
