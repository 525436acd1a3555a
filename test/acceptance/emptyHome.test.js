import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

jest.mock('../../src/data/airports.json', () => {
  throw new Error('airports.json was required');
});
jest.mock('../../src/data/phrases/hotel.json', () => {
  throw new Error('phrases/hotel.json was required');
});

it('draws an empty Home without the airport or phrase tables', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
});
