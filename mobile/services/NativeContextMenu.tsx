import type { ContextMenuProps, MenuAction } from '@sidehop/ui';
import { View } from 'react-native';
import ContextMenuView from 'react-native-context-menu-view';

const SF_SYMBOL_BY_ACTION_ID: Record<MenuAction['id'], string> = {
  share: 'square.and.arrow.up',
  reveal: 'folder',
  select: 'checkmark.circle',
  remove: 'minus.circle',
  delete: 'trash',
};

/** The native view detects the long press itself. */
function ignoreLongPress(): void {}

export function NativeContextMenu({ title, actions, children }: ContextMenuProps) {
  return (
    <ContextMenuView
      title={title}
      actions={actions.map((action) => ({
        title: action.title,
        destructive: action.isDestructive,
        systemIcon: SF_SYMBOL_BY_ACTION_ID[action.id],
      }))}
      onPress={({ nativeEvent }) => actions[nativeEvent.index]?.onSelect()}
    >
      {/* iOS attaches the menu to each native child, so the target must stay one view. */}
      <View collapsable={false}>{children(ignoreLongPress)}</View>
    </ContextMenuView>
  );
}
