// Runs after the host's own Jest setup. That replaces the core components too; this restores them,
// and fakes the native modules beneath them.

import { nativeHostFake } from './nativeHost';
import { createWebSocketModule } from './webSocketModule';

const REAL_MODULES = [
  'Components/AccessibilityInfo/AccessibilityInfo',
  'Components/ActivityIndicator/ActivityIndicator',
  'Components/ScrollView/ScrollView',
  'Components/TextInput/TextInput',
  'Components/View/View',
  'Components/View/ViewNativeComponent',
  'Image/Image',
  'Text/Text',
];
for (const name of REAL_MODULES) jest.dontMock(`react-native/Libraries/${name}`);

// Metro's block list hides this package from the desktop bundles.
jest.doMock('react-native-screens', () => {
  throw new Error('Cannot find module react-native-screens');
});

// Commands such as `focus` go to a native view.
jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));

jest.doMock('react-native/Libraries/Utilities/codegenNativeComponent', () =>
  jest.requireActual('react-native/jest/mockNativeComponent'),
);

// No test reports to the DSN of a release.
jest.doMock('../../../desktop/app.json', () => ({ name: 'Sidehop', sentryDsn: '' }));

// Loading the Sentry SDK starts an interval, which would delay Jest's exit.
jest.doMock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
const accessibilityModule = {
  announceForAccessibility: jest.fn(),
  isReduceMotionEnabled: jest.fn((onResult) => onResult(false)),
};
Object.assign(NativeModules, {
  SidehopHost: nativeHostFake,
  WebSocketModule: createWebSocketModule((name, event) => DeviceEventEmitter.emit(name, event)),
  [Platform.OS === 'windows' ? 'AccessibilityInfo' : 'AccessibilityManager']: accessibilityModule,
});
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

// Both hosts run the New Architecture.
Object.assign(globalThis, { RN$Bridgeless: true, RN$TurboInterop: true });
globalThis.RN$registerCallableModule = jest.fn();

// Reanimated has no native code on Windows. Unless it detects Jest, it runs as it does there.
if (Platform.OS === 'windows') delete process.env.JEST_WORKER_ID;
