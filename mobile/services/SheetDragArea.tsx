import type { SheetDragAreaProps } from '@sidehop/ui';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/** A shorter movement is a tap on a button in the sheet's header. */
const ACTIVATION_DISTANCE = 8;

export function SheetDragArea({ dragOffset, onDragEnd, children }: SheetDragAreaProps) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(ACTIVATION_DISTANCE)
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
          // A gesture that the system interrupts, with a call for example, must not close the sheet.
          if (isCompleted) scheduleOnRN(onDragEnd, Math.max(translationY, 0), velocityY);
          else scheduleOnRN(onDragEnd, 0, 0);
        }),
    [dragOffset, onDragEnd],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
