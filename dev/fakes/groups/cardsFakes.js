import { createFakeScreenController } from '../createFakeScreenController';

export function createCardsFakes() {
  return { screenController: createFakeScreenController() };
}
