import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

const mockLoadTable = jest.fn(() => jest.requireActual('../../src/data/phrases/basics.json'));

jest.mock('../../src/data/phrases/basics.json', () => mockLoadTable());

it('loads no phrase table until the Phrases tab opens', async () => {
  await renderApp();
  expect(mockLoadTable).not.toHaveBeenCalled();

  await openTab('Phrases');

  expect(mockLoadTable).toHaveBeenCalled();
});
