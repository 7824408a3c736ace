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

  function recordPosition({ nativeEvent }: GestureResponderEvent | PointerEvent) {
    pressPosition.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function handlePointerEvent(event: PointerEvent) {
    recordPosition(event);
    if (event.nativeEvent.button === SECONDARY_BUTTON) openMenu();
  }

  // React Native's typings lack these events. macOS reports a right click as `onAuxClick`, and a
  // browser opens its own menu unless `onContextMenu` is prevented.
  const hostProps = {
    onAuxClick: handlePointerEvent,
    onContextMenu: (event: PointerEvent) => event.preventDefault(),
  };

  return (
    <View onPointerDown={handlePointerEvent} onTouchStart={recordPosition} {...hostProps}>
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
