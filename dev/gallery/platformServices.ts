import {
  JsStackNavigator,
  PopoverContextMenu,
  type Permissions,
  type PermissionStatus,
  type PlatformServices,
} from '@sidehop/ui';
import { createElement } from 'react';
import { View } from 'react-native';

import { version } from '../../package.json';
import { SampleThumbnail } from './SampleThumbnail';

/** Every picker is cancelled, and every other service succeeds without an effect. */
export const GALLERY_SERVICES: PlatformServices = {
  appVersion: version,
  StackNavigator: JsStackNavigator,
  ContextMenu: PopoverContextMenu,
  Thumbnail: SampleThumbnail,
  pickFiles: () => Promise.resolve([]),
  pickDirectories: () => Promise.resolve([]),
  pickPhotos: () => Promise.resolve({ sources: [], failedCount: 0 }),
  pickDownloadDirectory: () => Promise.resolve(null),
  openFile: () => Promise.resolve(true),
  shareFiles: () => Promise.resolve(),
  readClipboard: () => Promise.resolve(''),
  writeClipboard: () => Promise.resolve(),
};

/** What a Mac adds to `GALLERY_SERVICES`. */
export const COMPUTER_SERVICES: Partial<PlatformServices> = {
  DropTarget: ({ style, children }) => createElement(View, { style }, children),
  revealFile: () => Promise.resolve(),
};

/** Returns permissions that all have `status`, before and after a request. */
export function createPermissions(status: PermissionStatus): Permissions {
  return {
    getStatus: () => Promise.resolve(status),
    requestPermission: () => Promise.resolve(status),
    openSystemSettings: () => Promise.resolve(),
  };
}
