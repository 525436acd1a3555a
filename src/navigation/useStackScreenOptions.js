import { useReducedMotion } from 'react-native-reanimated';

export function useStackScreenOptions() {
  const shouldReduceMotion = useReducedMotion();

  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: shouldReduceMotion ? 'none' : undefined,
  };
}
