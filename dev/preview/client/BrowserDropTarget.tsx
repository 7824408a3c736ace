import type { DropTargetProps } from '@sidehop/ui';
import type { DragEvent } from 'react';
import { View } from 'react-native';

import { readDroppedSources } from './droppedItems';
import { uploadSources } from './upload';

export function BrowserDropTarget(props: DropTargetProps & { deviceId: string }) {
  const { deviceId, style, children, onDrop, onHoverChange } = props;

  function handleDragOver(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    onHoverChange(true);
  }

  function handleDragLeave({ currentTarget, relatedTarget }: DragEvent) {
    if (!currentTarget.contains(relatedTarget as Node | null)) onHoverChange(false);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    onHoverChange(false);
    readDroppedSources(event.dataTransfer)
      .then((sources) => uploadSources(deviceId, sources))
      .then(onDrop, () => window.alert('The browser could not read what you dropped.'));
  }

  return (
    <div
      style={{ display: 'contents' }}
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}
    >
      <View style={style}>{children}</View>
    </div>
  );
}
