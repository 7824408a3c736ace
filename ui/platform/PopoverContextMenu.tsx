import { useRef, useState } from 'react';
import { View, type GestureResponderEvent, type PointerEvent } from 'react-native';

import { Portal } from '../primitives/Portal';
import { PopoverMenu, type Point } from './PopoverMenu';
import type { ContextMenuProps } from './types';

const SECONDARY_BUTTON = 2;

/** The context menu for platforms without a native one. Opens on a long press or a right click. */
export function PopoverContextMenu({ title, actions, children }: ContextMenuProps) {
  const pressPosition = useRef<Point>({ x: 0, y: 0 });
  const [anchor, setAnchor] = useState<Point | null>(null);
  const openMenu = () => setAnchor(pressPosition.current);

  // macOS has no pointer events: there, a right click is a touch that has a `button`.
  function handlePress({ nativeEvent }: GestureResponderEvent | PointerEvent) {
    pressPosition.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    if ('button' in nativeEvent && nativeEvent.button === SECONDARY_BUTTON) openMenu();
  }

  // A browser opens its own menu unless this event is prevented. React Native's typings lack it.
  const hostProps = { onContextMenu: (event: PointerEvent) => event.preventDefault() };

  return (
    <View onPointerDown={handlePress} onTouchStart={handlePress} {...hostProps}>
      {children(openMenu)}
      {anchor && (
        <Portal>
          <PopoverMenu
            title={title}
            actions={actions}
            anchor={anchor}
            onClose={() => setAnchor(null)}
          />
        </Portal>
      )}
    </View>
  );
}
