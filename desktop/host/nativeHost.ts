import type { PickedSource } from '@sidehop/core';
import {
  NativeEventEmitter,
  TurboModuleRegistry,
  type NativeModule,
  type TurboModule,
} from 'react-native';

export interface PickedItem {
  path: string;
  kind: PickedSource['kind'];
}

/**
 * The native module, implemented by `HostModule` in windows/ and in macos/. Every path is
 * absolute. A cancelled picker resolves with no item.
 */
interface NativeHost extends TurboModule, NativeModule {
  /** Starts the sidecar unless it is running. Resolves with the first line of its stdout. */
  startSidecar(): Promise<string>;

  /** On macOS, a package such as an app is picked here, and has the kind `directory`. */
  pickFiles(isMediaOnly: boolean): Promise<PickedItem[]>;
  pickDirectories(allowsMultiple: boolean): Promise<PickedItem[]>;
  /** The files and directories of the latest drag. */
  readDraggedItems(): Promise<PickedItem[]>;

  /** Resolves with `false` if no app can open the file. */
  openFile(path: string): Promise<boolean>;
  revealFile(path: string): Promise<void>;
  /** Resolves when the share sheet has opened. */
  shareFiles(paths: string[]): Promise<void>;
  /** Resolves with a data URI. Rejects if the system cannot make a thumbnail of the file. */
  loadThumbnail(path: string, pixelSize: number): Promise<string>;

  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;

  /** While `message` is not empty, the host asks it as a question before it exits. */
  setExitWarning(message: string): void;
  /** Flashes the taskbar button or bounces the Dock icon, unless the app is in the foreground. */
  requestAttention(): void;
}

/** Carries a `ShortcutKey`. Enter is not reported while a control has the keyboard focus. */
export const SHORTCUT_KEY_EVENT = 'shortcutKey';

/** Carries a `FileDrag`. Windows only. */
export const FILE_DRAG_EVENT = 'fileDrag';

/** `x` and `y` are the pointer's position in the window, and are 0 for `leave`. */
export interface FileDrag {
  phase: 'hover' | 'leave' | 'drop';
  x: number;
  y: number;
}

export const nativeHost = TurboModuleRegistry.getEnforcing<NativeHost>('SidehopHost');
export const hostEvents = new NativeEventEmitter(nativeHost);
