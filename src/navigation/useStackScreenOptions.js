import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import { SHOW_MODE_ROUTE_NAMES } from './showModeRoutes';

const ZERO_DURATION = { animation: 'timing', config: { duration: 0 } };

// With `animation: 'none'` the stack gives the covered screen `display: none`, under which a
// FlashList measures its rows as 0 and loses its scroll position.
const INSTANT_TRANSITION = {
  animation: 'fade',
  transitionSpec: { open: ZERO_DURATION, close: ZERO_DURATION },
};

/** The other person holds the phone on these screens, so an edge swipe must not close them. */
export const SHOW_MODE_OPTIONS = { ...INSTANT_TRANSITION, gestureEnabled: false };

export function useStackScreenOptions() {
  const shouldReduceMotion = useReducedMotion();

  return ({ route }) => ({
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(shouldReduceMotion && INSTANT_TRANSITION),
    // The route that holds a nested stack would take the swipe that its top screen refuses.
    ...(SHOW_MODE_ROUTE_NAMES.includes(getFocusedRouteNameFromRoute(route)) && {
      gestureEnabled: false,
    }),
  });
}
