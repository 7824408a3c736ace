import { createHash, createPrivateKey } from 'node:crypto';

import type { SecretStore } from '@sidehop/core';

const SERVICE_NAME = 'Sidehop';

/**
 * Keeps the key in Keychain or Credential Manager. It is stored as DER, because a Windows
 * credential holds 2,560 bytes and the PEM takes about 3,400 as UTF-16.
 *
 * A `customDataDirectory` has an entry of its own, so that it never replaces the app's identity.
 */
export function createKeychainSecretStore(customDataDirectory?: string): SecretStore {
  async function openEntry() {
    // Loaded on first use, so that a failure to load is a start-up error that the screen shows.
    const { AsyncEntry } = await import('@napi-rs/keyring');
    return new AsyncEntry(SERVICE_NAME, getAccountName(customDataDirectory));
  }

  return {
    async getPrivateKey() {
      // Resolves with `null` only if there is no entry; a locked store rejects.
      const secret = await (await openEntry()).getSecret();
      if (!secret) return null;
      const key = createPrivateKey({ key: Buffer.from(secret), type: 'pkcs8', format: 'der' });
      return key.export({ type: 'pkcs8', format: 'pem' }).toString();
    },
    async setPrivateKey(privateKeyPem) {
      const der = createPrivateKey(privateKeyPem).export({ type: 'pkcs8', format: 'der' });
      await (await openEntry()).setSecret(der);
    },
  };
}

function getAccountName(customDataDirectory?: string): string {
  if (!customDataDirectory) return 'identity';
  return `identity-${createHash('sha256').update(customDataDirectory).digest('hex')}`;
}
