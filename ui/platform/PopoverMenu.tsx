import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import ListX from 'lucide-react-native/icons/list-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useContext, useState } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { AppText, Icon, Touchable } from '../primitives';
import { Backdrop } from '../primitives/Backdrop';
import { OverlayOpenContext } from '../primitives/Portal';
import { useShortcuts } from '../primitives/useShortcuts';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, PAGE_MARGIN, useColors, useLayout } from '../theme';
import type { MenuAction } from './types';

const MENU_WIDTH = 250;

const ICON_BY_ACTION_ID: Record<MenuAction['id'], LucideIcon> = {
  share: Share,
  reveal: FolderSearch,
  select: CircleCheck,
  remove: ListX,
  delete: Trash,
};

export interface Point {
  x: number;
  y: number;
}

interface PopoverMenuProps {
  title: string;
  actions: MenuAction[];
  anchor: Point;
  onClose: () => void;
}

// The menu opens on the button's press, so the `contextmenu` event of that click can land here.
const HOST_PROPS = { onContextMenu: (event: PointerEvent) => event.preventDefault() };

export function PopoverMenu({ title, actions, anchor, onClose }: PopoverMenuProps) {
  const colors = useColors();
  const { width, height } = useLayout();
  const [menuHeight, setMenuHeight] = useState(actions.length * MIN_TOUCH_SIZE);
  const isOpen = useContext(OverlayOpenContext);
  useShortcuts({ onClose });
  if (!isOpen) return null;

  const menuStyle = {
    left: clamp(anchor.x, PAGE_MARGIN, width - MENU_WIDTH - PAGE_MARGIN),
    top: clamp(anchor.y, PAGE_MARGIN, height - menuHeight - PAGE_MARGIN),
    backgroundColor: colors.raised,
    borderColor: colors.raisedBorder,
  };

  function selectAction(action: MenuAction) {
    onClose();
    action.onSelect();
  }

  return (
    <View style={StyleSheet.absoluteFill} {...HOST_PROPS}>
      <Backdrop onPress={onClose} />
      <View
        role="menu"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={(event) => setMenuHeight(event.nativeEvent.layout.height)}
        style={[styles.menu, menuStyle]}
      >
        {actions.map((action) => {
          const color = action.isDestructive ? 'danger' : 'text';
          return (
            <Touchable
              key={action.id}
              role="menuitem"
              label={action.title}
              onPress={() => selectAction(action)}
              style={styles.item}
            >
              <AppText color={color} style={styles.title}>
                {action.title}
              </AppText>
              <Icon icon={ICON_BY_ACTION_ID[action.id]} color={color} size={20} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    padding: 6,
    borderRadius: 20,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: 14,
  },
  title: { flex: 1 },
});
