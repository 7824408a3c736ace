// Replaces the native side of the local module, expo-file-system, expo-network, the pickers and the
// viewers, so that their own JavaScript runs. Import it before anything that loads one of them.
import { NativeModules } from 'react-native';

import { fakeFileSystem } from './expoFileSystem';
import { installExpoModule } from './expoModules';
import { fakeDocumentPicker, fakeExpoDocumentPicker, fakeImagePicker } from './pickers';
import { fakeSidehopNative, phoneSystem } from './sidehopNative';
import { fakeDocumentViewer, fakeIntentLauncher } from './viewers';

// jest-expo replaces this whole package.
jest.unmock('expo-file-system');

installExpoModule('SidehopNative', fakeSidehopNative);
installExpoModule('FileSystem', fakeFileSystem);
installExpoModule('ExpoDocumentPicker', fakeExpoDocumentPicker);
installExpoModule('ExponentImagePicker', fakeImagePicker);
installExpoModule('ExpoIntentLauncher', fakeIntentLauncher);
const expoNetwork = installExpoModule('ExpoNetwork', {});

Object.assign(NativeModules, {
  RNDocumentPicker: fakeDocumentPicker,
  RNDocumentViewer: fakeDocumentViewer,
});

/** Joins or leaves networks, which expo-network reports. */
export function setInterfaces(interfaces) {
  phoneSystem.interfaces = interfaces;
  expoNetwork.emit('onNetworkStateChanged', { isConnected: interfaces.length > 0 });
}
