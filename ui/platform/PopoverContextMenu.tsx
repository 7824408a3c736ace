import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type PointerEvent } from 'react-native';

import { IconButton } from '../primitives';
import { Portal } from '../primitives/Portal';
import { text } from '../text';
import { PopoverMenu, type Point } from './PopoverMenu';
import type { ContextMenuProps } from './types';

const SECONDARY_BUTTON = 2;

/** The keyboard's way to the menu. It is visible only while it has the focus. */
function MenuButton({ title, onOpen }: { title: string; onOpen: (anchor: Point) => void }) {
  const frameRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const openBelow = () =>
    frameRef.current?.measureInWindow((x, y, _width, height) => onOpen({ x, y: y + height }));
  return (
    <View
      ref={frameRef}
      collapsable={false}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.buttonFrame, !isFocused && styles.hidden]}
    >
      <IconButton icon={Ellipsis} label={text.common.menuLabel(title)} onPress={openBelow} />
    </View>
  );
}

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
      <MenuButton title={title} onOpen={setAnchor} />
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

const styles = StyleSheet.create({
  buttonFrame: { position: 'absolute', top: 0, right: 10, bottom: 0, justifyContent: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
