import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { WindowsDropTarget } from '../../desktop/services/WindowsDropTarget';

/** The topmost target spans 100 to 200 on both axes. */
export function emitWindowsDrag(drag) {
  const target = screen.root.findAllByType(WindowsDropTarget).at(-1);
  const [view] = target.findAll(({ instance }) => instance?.measureInWindow);
  view.instance.measureInWindow = (onResult) => onResult(100, 100, 100, 100);
  act(() => DeviceEventEmitter.emit('fileDrag', drag));
}

export function dropOnTopmostTarget() {
  if (Platform.OS === 'windows') emitWindowsDrag({ phase: 'drop', x: 150, y: 150 });
  else fireEvent(screen.root.findAll(({ props }) => props.draggedTypes).at(-1), 'drop');
}
