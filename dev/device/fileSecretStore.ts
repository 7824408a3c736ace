import { join } from 'node:path';

import type { SecretStore } from '@sidehop/core';
import { createFileKeyValueStore } from '@sidehop/sidecar/adapters';

const RECORD_KEY = 'private-key';

/** A stand-in for the keychain: an unencrypted file with mode 0600. */
export function createFileSecretStore(dataDirectory: string): SecretStore {
  const store = createFileKeyValueStore(join(dataDirectory, 'secrets'));
  return {
    getPrivateKey: () => store.getItem(RECORD_KEY),
    setPrivateKey: (privateKeyPem) => store.setItem(RECORD_KEY, privateKeyPem),
  };
}
