import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openSavedPassport } from '../passportActions';
import { pressButton } from '../userActions';

// No role or label reflects the swipe, so this reads the prop of the stacks' cards.
const isBackSwipeEnabled = () => screen.UNSAFE_queryAllByProps({ gestureEnabled: true }).length > 0;

it('disables the back swipe of both stacks on the passport card', async () => {
  await openSavedPassport();

  await pressButton('Show at a police desk');

  expect(isBackSwipeEnabled()).toBe(false);
});

it('enables the back swipe again on iOS after the passport card closes', async () => {
  await openSavedPassport();
  await pressButton('Show at a police desk');

  await pressButton('Close');

  expect(isBackSwipeEnabled()).toBe(Platform.OS === 'ios');
});
