import { useContext, useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useLayout } from '../theme';
import { useIsInert } from './InertView';
import { OVERLAY_EXIT_MS, OverlayOpenContext } from './Portal';

const SPRING_CONFIG = { mass: 1, stiffness: 320, damping: 33, overshootClamping: true };
const EXIT_CONFIG = { duration: OVERLAY_EXIT_MS, easing: Easing.out(Easing.quad) };
const CENTERED_TRAVEL = 32;
const MIN_CLOSE_DISTANCE = 120;
const MIN_CLOSE_VELOCITY = 800;

export function useSheetMotion(onClose: () => void) {
  const { isWide, height } = useLayout();
  const isCovered = useIsInert();
  // Centred cards of different heights stack badly, so a covered one steps aside.
  const isVisible = useContext(OverlayOpenContext) && !(isWide && isCovered);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const travel = isWide ? CENTERED_TRAVEL : height;

  useEffect(() => {
    progress.set(isVisible ? withSpring(1, SPRING_CONFIG) : withTiming(0, EXIT_CONFIG));
  }, [isVisible, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isWide ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * travel + dragOffset.get() }],
  }));

  function endDrag(distance: number, velocity: number) {
    // Always returns, because `onClose` may ask a question and leave the sheet open.
    dragOffset.set(withSpring(0, SPRING_CONFIG));
    if (distance > MIN_CLOSE_DISTANCE || velocity > MIN_CLOSE_VELOCITY) onClose();
  }

  return { backdropStyle, panelStyle, dragOffset, endDrag };
}
