import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

describe('Tools tab', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with passportLock %s shows %i Locked tags', async (passportLock, expectedCount) => {
    await renderApp({ settings: { passportLock } });

    await openTab('Tools');

    expect(screen.queryAllByText('Locked')).toHaveLength(expectedCount);
  });
});
