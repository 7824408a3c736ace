/** The records of each MMKV file, by path. */
export const mmkvFiles = new Map<string, Map<string, string>>();

class MMKVPlatformContext {
  getBaseDirectory = () => '/default/mmkv';
  getAppGroupDirectory = () => undefined;
}

class MMKVFactory {
  baseDirectory;
  initializeMMKV = (baseDirectory) => (this.baseDirectory = baseDirectory);
  createMMKV({ id, path = this.baseDirectory }) {
    const records = mmkvFiles.get(`${path}/${id}`) ?? new Map();
    mmkvFiles.set(`${path}/${id}`, records);
    return {
      getString: (key) => records.get(key),
      set: (key, value) => void records.set(key, value),
      remove: (key) => records.delete(key),
      getAllKeys: () => [...records.keys()],
      checkContentChanged() {},
      trim() {},
    };
  }
}

/** The hybrid objects of react-native-mmkv. */
export const MMKV_OBJECTS = { MMKVFactory, MMKVPlatformContext };
