export { JsStackNavigator } from './platform/JsStackNavigator';
export { PopoverContextMenu } from './platform/PopoverContextMenu';
export type * from './platform/types';
export { SidehopApp } from './SidehopApp';
export { notificationText } from './text/notifications';
export { useSystemColors } from './theme';
