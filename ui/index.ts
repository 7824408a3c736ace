export { JsStackNavigator } from './platform/JsStackNavigator';
export { PopoverContextMenu } from './platform/PopoverContextMenu';
export type * from './platform/types';
export { SidehopApp } from './SidehopApp';
export { useColors } from './theme';
