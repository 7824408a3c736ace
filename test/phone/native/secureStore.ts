export const keychain = {
  items: new Map<string, { value: string; keychainAccessible?: number }>(),
  isLocked: false,
};

function assertUnlocked() {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
}

/** The `ExpoSecureStore` native module. */
export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getValueWithKeyAsync(key: string) {
    assertUnlocked();
    return keychain.items.get(key)?.value ?? null;
  },
  async setValueWithKeyAsync(value: string, key: string, { keychainAccessible }) {
    assertUnlocked();
    keychain.items.set(key, { value, keychainAccessible });
  },
};
