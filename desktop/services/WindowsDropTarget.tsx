import type { DropTargetProps } from '@sidehop/ui';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { FILE_DRAG_EVENT, type FileDrag, hostEvents } from '../host/nativeHost';
import { deliverDrop } from './pickers';

/** The host reports a drag for the whole window, so each target tests it against its own frame. */
export function WindowsDropTarget({ onDrop, onHoverChange, style, children }: DropTargetProps) {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const subscription = hostEvents.addListener(FILE_DRAG_EVENT, ({ phase, x, y }: FileDrag) => {
      viewRef.current?.measureInWindow((left, top, width, height) => {
        const isInside = x >= left && x < left + width && y >= top && y < top + height;
        onHoverChange(isInside && phase === 'hover');
        if (isInside && phase === 'drop') void deliverDrop(onDrop);
      });
    });
    return () => subscription.remove();
  }, [onDrop, onHoverChange]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
