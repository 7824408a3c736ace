import type { DropTargetProps } from '@sidehop/ui';
import { View } from 'react-native';

import { deliverDrop } from './pickers';

const DRAGGED_TYPES = ['fileUrl'];

export function MacDropTarget({ onDrop, onHoverChange, style, children }: DropTargetProps) {
  // The drop event's own list of files leaves out directories.
  function handleDrop() {
    onHoverChange(false);
    void deliverDrop(onDrop);
  }

  // React Native's typings lack the props that macOS adds.
  const hostProps = {
    draggedTypes: DRAGGED_TYPES,
    onDragEnter: () => onHoverChange(true),
    onDragLeave: () => onHoverChange(false),
    onDrop: handleDrop,
  };

  return (
    <View collapsable={false} style={style} {...hostProps}>
      {children}
    </View>
  );
}
