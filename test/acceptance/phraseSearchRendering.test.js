import { AppText } from '../../src/components/common/AppText';
import { openItalianPhrases, searchFor } from '../phraseActions';
import { waitForTransition } from '../userActions';

// Records each render of a text element, and otherwise behaves as the real one.
jest.mock('../../src/components/common/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/common/AppText').AppText),
}));

it('re-renders no text for a keystroke that leaves the results unchanged', async () => {
  await openItalianPhrases();
  await searchFor('どらいや');
  await waitForTransition();
  AppText.mockClear();

  await searchFor('どらいやー');

  expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([]);
});
