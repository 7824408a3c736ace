import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { downloadFunctions } from './downloadFunctions';
import { iosFiles } from './iosFiles';
import { phoneDisk } from './phoneDisk';
import { measureFile, sourceFunctions } from './sourceFunctions';

function createSystem() {
  return {
    interfaces: [],
    /** The name of the interface that Android's process is bound to. */
    boundInterfaceName: null,
    hasWakeLocks: false,
    /** Android runs timers in the background while this is set. */
    hasHeadlessTask: false,
    hasBackgroundTime: false,
    hasProbedLocalNetwork: false,
    isLocalNetworkAllowed: true,
    shareSheet: null,
  };
}

export const phoneSystem = createSystem();

export function resetPhoneSystem() {
  Object.assign(phoneSystem, createSystem());
}

function updateSystem(changes) {
  Object.assign(phoneSystem, changes);
}

const androidFunctions = {
  measureFile,
  bindToLan() {
    const lanInterface = phoneSystem.interfaces.find(({ kind }) => kind === 'wifi');
    phoneSystem.boundInterfaceName = lanInterface?.name ?? null;
  },
  acquireWakeLocks: () => updateSystem({ hasWakeLocks: true }),
  releaseWakeLocks: () => updateSystem({ hasWakeLocks: false }),
  finishHeadlessTasks: () => updateSystem({ hasHeadlessTask: false }),
};

const iosFunctions = {
  ensureDirectory: (parentUri, name) =>
    iosFiles.isReservedName(parentUri, name)
      ? null
      : downloadFunctions.ensureDirectory(parentUri, name),
  saveBookmark: iosFiles.saveBookmark,
  getFileUrl: (uri) => pathToFileURL(iosFiles.resolvePath(uri)).href,
  beginBackgroundTime: () => updateSystem({ hasBackgroundTime: true }),
  endBackgroundTime: () => updateSystem({ hasBackgroundTime: false }),
  hasProbedLocalNetwork: () => phoneSystem.hasProbedLocalNetwork,
  probeLocalNetwork() {
    phoneSystem.hasProbedLocalNetwork = true;
    return phoneSystem.isLocalNetworkAllowed;
  },
};

function convertToAsyncFunctions(functions) {
  return Object.fromEntries(
    Object.keys(functions).map((name) => [name, async (...args) => functions[name](...args)]),
  );
}

/** The `SidehopNative` native module. The other platform's functions are missing, as on a phone. */
export const fakeSidehopNative = {
  ...convertToAsyncFunctions({
    ...sourceFunctions,
    ...downloadFunctions,
    ...Platform.select({ android: androidFunctions, ios: iosFunctions }),
    listInterfaces: () => phoneSystem.interfaces,
    shareFiles: (uris, mimeType) => updateSystem({ shareSheet: { uris, mimeType } }),
  }),
  ...(Platform.OS === 'ios' && {
    ensurePrivateDirectory: (name) =>
      `${phoneDisk.containerPath}/Library/Application Support/${name}`,
  }),
};
