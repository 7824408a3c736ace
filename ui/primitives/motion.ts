import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useIsInert } from './InertView';

const EASE_CONFIG = { duration: 200, easing: Easing.out(Easing.quad) };
const ENTRANCE_SPRING = { mass: 1, stiffness: 220, damping: 16 };

/** Follows `target` with a short ease. */
export function useEasedValue(target: number) {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, EASE_CONFIG)), [value, target]);
  return value;
}

/** Springs from 0 to 1 after mounting, with a small overshoot. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, ENTRANCE_SPRING)), [progress]);
  return progress;
}

/**
 * Grows by 1 in each `periodMs` and repeats, so callers use its fractional part. It rests while the
 * component is covered, and stays at `initialPhase` under reduced motion.
 */
export function useLoopPhase(periodMs: number, initialPhase = 0) {
  const phase = useSharedValue(initialPhase);
  const isMotionReduced = useReducedMotion();
  const isRunning = !useIsInert() && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return undefined;
    const period = withTiming(phase.get() + 1, { duration: periodMs, easing: Easing.linear });
    phase.set(withRepeat(period, -1));
    return () => cancelAnimation(phase);
  }, [phase, periodMs, isRunning]);

  return phase;
}
