const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
const installedModules = new Map();

// jest-expo returns a new copy of a module from each call, which no emitted event would reach.
modulesCore.requireNativeModule = (name) => installedModules.get(name) ?? requireNativeModule(name);

export function installExpoModule(name: string, members: object) {
  const module = new modulesCore.NativeModule();
  Object.defineProperties(module, Object.getOwnPropertyDescriptors(members));
  installedModules.set(name, module);
  return module;
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Expo identifies a typed array by the name of its constructor. */
export function assertPlainBytes(bytes: Uint8Array) {
  if (bytes.constructor.name !== 'Uint8Array') throw createCodedError('ERR_ARGUMENT_CAST');
}
