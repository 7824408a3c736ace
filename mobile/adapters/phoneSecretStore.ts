import type { SecretStore } from '@sidehop/core';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const PRIVATE_KEY_ITEM = 'identity-private-key';

// A backup must not move the identity to another phone, and a locked screen must not hide it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStore: SecretStore = {
  getPrivateKey: () => getItemAsync(PRIVATE_KEY_ITEM, OPTIONS),
  setPrivateKey: (privateKeyPem) => setItemAsync(PRIVATE_KEY_ITEM, privateKeyPem, OPTIONS),
};
