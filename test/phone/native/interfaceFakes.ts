// Replaces the native side of the libraries that the root component and its services load.
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';
import { ReanimatedModule } from 'react-native-reanimated/src/ReanimatedModule';

import { installExpoModule } from './expoModules';

export const phoneWindow = {
  isSplashVisible: true,
  backgroundColor: null,
  keepAwakeTags: new Set<string>(),
  clipboardText: '',
};

globalThis.expo.modules.ExponentConstants = {
  deviceName: 'Test phone',
  manifest: JSON.stringify({ version: '1.2.3' }),
};

globalThis.expo.modules.ExpoSplashScreen = {
  preventAutoHideAsync: async () => true,
  hide: () => (phoneWindow.isSplashVisible = false),
};

installExpoModule('ExpoSystemUI', {
  setBackgroundColorAsync: async (color) => (phoneWindow.backgroundColor = color),
});

installExpoModule('ExpoKeepAwake', {
  activate: async (tag) => phoneWindow.keepAwakeTags.add(tag),
  deactivate: async (tag) => phoneWindow.keepAwakeTags.delete(tag),
});

installExpoModule('ExpoClipboard', {
  getStringAsync: async () => phoneWindow.clipboardText,
  setStringAsync: async (text) => (phoneWindow.clipboardText = text),
});

NativeModules.KeyboardController = {
  addListener() {},
  removeListeners() {},
  preload() {},
  setInputMode() {},
  setDefaultMode() {},
};

// Under Jest, reanimated's stand-in for its native module throws on these two calls.
Object.assign(ReanimatedModule, { registerEventHandler() {}, unregisterEventHandler() {} });
