import type { PickedSource, ReceivedFile } from '@sidehop/core';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface StackScreen {
  name: string;
  component: ComponentType;
}

export interface StackNavigatorProps {
  /** The first is the initial route. No screen has a navigator header. */
  screens: StackScreen[];
}

export interface MenuAction {
  id: 'share' | 'reveal' | 'select' | 'remove' | 'delete';
  title: string;
  isDestructive: boolean;
  onSelect: () => void;
}

export interface ContextMenuProps {
  title: string;
  actions: MenuAction[];
  /**
   * Renders the target. `openMenu` belongs on its `onLongPress`; a native menu that detects the
   * long press itself passes a function that does nothing, which still suppresses `onPress`.
   */
  children: (openMenu: () => void) => ReactNode;
}

export interface ThumbnailProps {
  file: ReceivedFile;
  size: number;
  /** The file cannot be decoded; the row shows its category's artwork instead. */
  onError: () => void;
}

export interface ContainerProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface SheetDragAreaProps {
  /** Follows the finger downward, in points; never negative. */
  dragOffset: SharedValue<number>;
  /** Called on the JavaScript thread. `velocity` is in points per second, downward. */
  onDragEnd: (distance: number, velocity: number) => void;
  children: ReactNode;
}

export interface DropTargetProps extends ContainerProps {
  onDrop: (sources: PickedSource[]) => void;
  onHoverChange: (isHovering: boolean) => void;
}

export interface PhotoProgress {
  preparedCount: number;
  /** `null` while the system picker has not told. */
  totalCount: number | null;
}

export interface PickedPhotos {
  sources: PickedSource[];
  /** Items that were left out because their original bytes were not available. */
  failedCount: number;
}

export type HapticKind = 'toggle' | 'deviceFound' | 'error' | 'success';
export type PermissionKind = 'localNetwork' | 'notifications' | 'photos';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type ShortcutKey = 'Enter' | 'Escape';

export interface Permissions {
  /** Never prompts. A permission that this system does not require is `granted`. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/**
 * What differs by platform. A platform leaves out an optional member that it has no equivalent
 * for. A cancelled picker resolves with nothing picked. Expected failures reject with a
 * `SidehopError`.
 */
export interface PlatformServices {
  appVersion: string;

  StackNavigator: ComponentType<StackNavigatorProps>;
  ContextMenu: ComponentType<ContextMenuProps>;
  Thumbnail: ComponentType<ThumbnailProps>;
  /** Pads its bottom by the part of it that the on-screen keyboard covers. */
  KeyboardAvoidingView?: ComponentType<ContainerProps>;
  SheetDragArea?: ComponentType<SheetDragAreaProps>;
  DropTarget?: ComponentType<DropTargetProps>;

  pickFiles: () => Promise<PickedSource[]>;
  pickDirectories: () => Promise<PickedSource[]>;
  pickPhotos: (onProgress: (progress: PhotoProgress) => void) => Promise<PickedPhotos>;
  /** Whether the system would alter a file in `sources` for lack of the `photos` permission. */
  needsPhotoPermission?: (sources: PickedSource[]) => Promise<boolean>;
  /** Resolves with a value for `Engine.setDownloadDir` that survives a restart. */
  pickDownloadDirectory: () => Promise<string | null>;

  /** Opens by the type of the file's extension. Resolves with `false` if no app can open it. */
  openFile: (file: ReceivedFile) => Promise<boolean>;
  shareFiles: (files: ReceivedFile[]) => Promise<void>;
  /** Shows the file in Finder or Explorer. */
  revealFile?: (file: ReceivedFile) => Promise<void>;

  readClipboard: () => Promise<string>;
  writeClipboard: (text: string) => Promise<void>;
  playHaptic?: (kind: HapticKind) => void;
  permissions?: Permissions;
  /** Reports key presses that no focused control handled. Returns the function that unsubscribes. */
  subscribeToKeys?: (onKey: (key: ShortcutKey) => void) => () => void;
}
