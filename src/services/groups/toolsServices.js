export function createToolsServices() {
  return {};
}
