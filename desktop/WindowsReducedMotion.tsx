import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

/** Reanimated reads the system's setting in native code, and has none on Windows. */
export function WindowsReducedMotion() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);
  return isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />;
}
