// Replaces the native side of the socket, crypto and store libraries, so that their own JavaScript
// runs. Import it before anything that loads one of them.
import { Image, NativeModules } from 'react-native';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import { installExpoModule } from './expoModules';
import { MMKV_OBJECTS } from './mmkvObjects';
import { copyToArrayBuffer, QUICK_CRYPTO_OBJECTS } from './quickCryptoObjects';
import { fakeSecureStore } from './secureStore';
import { fakeTcpSockets } from './tcpSockets';
import { fakeUdpSockets } from './udpSockets';

const HYBRID_OBJECTS = { ...QUICK_CRYPTO_OBJECTS, ...MMKV_OBJECTS };

Object.assign(NativeModules, {
  TcpSockets: fakeTcpSockets,
  UdpSockets: fakeUdpSockets,
  QuickBase64: {
    base64FromArrayBuffer: (buffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text) => copyToArrayBuffer(Buffer.from(text, 'base64')),
  },
});

globalThis.NitroModulesProxy = {
  version: nitroVersion,
  // quick-crypto creates objects for several unused algorithms when it loads.
  createHybridObject: (name) => new (HYBRID_OBJECTS[name] ?? Object)(),
};

// The preset mocks this function. The real one returns the keystore's `{ uri }` unchanged.
Image.resolveAssetSource = (source) => source;

installExpoModule('ExpoSecureStore', fakeSecureStore);
