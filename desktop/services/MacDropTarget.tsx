import type { DropTargetProps } from '@sidehop/ui';
import { View } from 'react-native';

import { nativeHost } from '../host/nativeHost';
import { createPickedSource } from './pickers';

const DRAGGED_TYPES = ['fileUrl'];

export function MacDropTarget({ onDrop, onHoverChange, style, children }: DropTargetProps) {
  // The drop event's own list of files leaves out directories.
  async function handleDrop() {
    onHoverChange(false);
    const items = await nativeHost.readDraggedItems();
    if (items.length > 0) onDrop(items.map(createPickedSource));
  }

  // React Native's typings lack the props that macOS adds.
  const hostProps = {
    draggedTypes: DRAGGED_TYPES,
    onDragEnter: () => onHoverChange(true),
    onDragLeave: () => onHoverChange(false),
    onDrop: () => void handleDrop(),
  };

  return (
    <View collapsable={false} style={style} {...hostProps}>
      {children}
    </View>
  );
}
