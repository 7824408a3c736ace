import type { PlatformServices } from '@sidehop/ui';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';

import { openFile, shareFiles } from './fileActions';
import { playHaptic } from './haptics';
import { KeyboardPaddingView } from './KeyboardPaddingView';
import { needsPhotoPermission } from './mediaLocation';
import { NativeContextMenu } from './NativeContextMenu';
import { NativeStackNavigator } from './NativeStackNavigator';
import { createPhonePermissions } from './permissions';
import { pickDirectories, pickDownloadDirectory, pickFiles } from './pickers';
import { pickPhotos } from './pickPhotos';
import { SheetDragArea } from './SheetDragArea';
import { Thumbnail } from './Thumbnail';

export function createPhoneServices(): PlatformServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    StackNavigator: NativeStackNavigator,
    ContextMenu: NativeContextMenu,
    Thumbnail,
    KeyboardAvoidingView: KeyboardPaddingView,
    SheetDragArea,
    pickFiles,
    pickDirectories,
    pickPhotos,
    needsPhotoPermission,
    pickDownloadDirectory,
    openFile,
    shareFiles,
    readClipboard: () => Clipboard.getStringAsync(),
    writeClipboard: async (text) => {
      await Clipboard.setStringAsync(text);
    },
    playHaptic,
    permissions: createPhonePermissions(),
  };
}
