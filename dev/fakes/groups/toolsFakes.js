export function createToolsFakes() {
  return {};
}
