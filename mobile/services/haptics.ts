import type { HapticKind } from '@sidehop/ui';
import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  toggle: () => Haptics.selectionAsync(),
  deviceFound: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  void FEEDBACK_BY_KIND[kind]();
}
