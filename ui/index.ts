export { JsStackNavigator } from './platform/JsStackNavigator';
export { PopoverContextMenu } from './platform/PopoverContextMenu';
export type * from './platform/types';
export { PRESS_LOCK_MS } from './primitives/usePressLock';
export { SidehopApp } from './SidehopApp';
export { desktopText } from './text/desktop';
export { notificationText } from './text/notifications';
export { useSystemColors, WindowSizeContext } from './theme';
