import { createScreenController } from '../screenController';

export function createCardsServices() {
  return { screenController: createScreenController() };
}
