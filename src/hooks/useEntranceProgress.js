import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 200;

/** Returns an Animated.Value that rises from 0 to 1 after mounting. Under Reduce Motion it is 1. */
export function useEntranceProgress() {
  const shouldReduceMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(shouldReduceMotion ? 1 : 0));

  useEffect(() => {
    if (shouldReduceMotion) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress, shouldReduceMotion]);

  return progress;
}
