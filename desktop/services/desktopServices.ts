import { JsStackNavigator, type PlatformServices, PopoverContextMenu } from '@sidehop/ui';
import { Platform } from 'react-native';

import { hostEvents, nativeHost, SHORTCUT_KEY_EVENT } from '../host/nativeHost';
import { MacDropTarget } from './MacDropTarget';
import { pickDirectories, pickDownloadDirectory, pickFiles, pickPhotos } from './pickers';
import { Thumbnail } from './Thumbnail';
import { WindowsDropTarget } from './WindowsDropTarget';

export function createDesktopServices(appVersion: string): PlatformServices {
  return {
    appVersion,
    StackNavigator: JsStackNavigator,
    ContextMenu: PopoverContextMenu,
    Thumbnail,
    DropTarget: Platform.OS === 'macos' ? MacDropTarget : WindowsDropTarget,
    pickFiles,
    pickDirectories,
    pickPhotos,
    pickDownloadDirectory,
    openFile: (file) => nativeHost.openFile(file.localUri),
    shareFiles: (files) => nativeHost.shareFiles(files.map((file) => file.localUri)),
    revealFile: (file) => nativeHost.revealFile(file.localUri),
    readClipboard: () => nativeHost.readClipboard(),
    writeClipboard: (text) => nativeHost.writeClipboard(text),
    subscribeToKeys(onKey) {
      const subscription = hostEvents.addListener(SHORTCUT_KEY_EVENT, onKey);
      return () => subscription.remove();
    },
  };
}
