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
const CENTERED_SLIDE_DISTANCE = 32;
const MIN_CLOSE_DISTANCE = 120;
const MIN_CLOSE_VELOCITY = 800;

export function useSheetMotion(onClose: () => void) {
  const { isWide, height } = useLayout();
  const isCovered = useIsInert();
  // A covered card is hidden, because it would show around a smaller one above it.
  const isVisible = useContext(OverlayOpenContext) && !(isWide && isCovered);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const slideDistance = isWide ? CENTERED_SLIDE_DISTANCE : height;

  useEffect(() => {
    progress.set(isVisible ? withSpring(1, SPRING_CONFIG) : withTiming(0, EXIT_CONFIG));
  }, [isVisible, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isWide ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * slideDistance + dragOffset.get() }],
  }));

  function endDrag(distance: number, velocity: number) {
    // Always springs back, because `onClose` may ask for confirmation and keep the sheet open.
    dragOffset.set(withSpring(0, SPRING_CONFIG));
    if (distance > MIN_CLOSE_DISTANCE || velocity > MIN_CLOSE_VELOCITY) onClose();
  }

  return { backdropStyle, panelStyle, dragOffset, endDrag };
}
