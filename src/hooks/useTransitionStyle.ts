import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/effects';

/** Returns the style that animates changes of `properties`, unless Reduce Motion is on. */
export function useTransitionStyle(
  properties: (keyof ViewStyle)[],
  { durationMs = DURATIONS_MS.short, delayMs = 0 } = {},
) {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: properties,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionDelay: isMotionReduced ? 0 : delayMs,
  };
}
