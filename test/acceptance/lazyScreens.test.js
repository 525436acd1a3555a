import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const mockLoadFormLibrary = jest.fn(() => jest.requireActual('react-hook-form'));

jest.mock('react-hook-form', () => mockLoadFormLibrary());

it('loads no form code until an editor opens', async () => {
  await renderApp();
  expect(mockLoadFormLibrary).not.toHaveBeenCalled();

  await pressButton('Create trip');

  expect(mockLoadFormLibrary).toHaveBeenCalled();
});
