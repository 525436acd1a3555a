import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

const mockLoadedScenes = [];

jest.mock('../../src/data/phrases/basics.json', () => {
  mockLoadedScenes.push('basics');
  return jest.requireActual('../../src/data/phrases/basics.json');
});
jest.mock('../../src/data/phrases/hotel.json', () => {
  mockLoadedScenes.push('hotel');
  return jest.requireActual('../../src/data/phrases/hotel.json');
});

it('loads a phrase table only when its scene is first shown', async () => {
  await renderApp();
  expect(mockLoadedScenes).toEqual([]);

  await openTab('Phrases');

  expect(mockLoadedScenes).toEqual(['basics']);
});
