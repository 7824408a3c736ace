import { JsStackNavigator, type PlatformServices, PopoverContextMenu } from '@sidehop/ui';
import { NativeEventEmitter, Platform } from 'react-native';

import { nativeHost, SHORTCUT_KEY_EVENT } from '../host/nativeHost';
import { MacDropTarget } from './MacDropTarget';
import { pickDirectories, pickDownloadDirectory, pickFiles, pickPhotos } from './pickers';
import { Thumbnail } from './Thumbnail';

export function createDesktopServices(appVersion: string): PlatformServices {
  const hostEvents = new NativeEventEmitter(nativeHost);
  return {
    appVersion,
    StackNavigator: JsStackNavigator,
    ContextMenu: PopoverContextMenu,
    Thumbnail,
    // React Native for Windows has no drag-and-drop events.
    DropTarget: Platform.OS === 'macos' ? MacDropTarget : undefined,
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
