import { createCredentials } from '@sidehop/test/contracts/credentials';
import { describeSecretStoreContract } from '@sidehop/test/contracts/secretStore';
import { beforeEach, expect, it, vi } from 'vitest';

import { createKeychainSecretStore } from './keychainSecretStore';

const MAX_WINDOWS_CREDENTIAL_BYTES = 2560;
let keychain;

vi.mock('@napi-rs/keyring', () => ({
  AsyncEntry: class {
    constructor(_service, account) {
      this.account = account;
    }

    async getSecret() {
      if (keychain.isLocked) throw new Error('The keychain is locked');
      return keychain.secrets.get(this.account) ?? null;
    }

    async setSecret(secret) {
      if (secret.length > MAX_WINDOWS_CREDENTIAL_BYTES) throw new Error('The secret is too long');
      keychain.secrets.set(this.account, [...secret]);
    }
  },
}));

beforeEach(() => {
  keychain = { secrets: new Map(), isLocked: false };
});

describeSecretStoreContract('keychain', () => ({
  openStore: () => createKeychainSecretStore(),
  lockStore: () => (keychain.isLocked = true),
}));

it("keeps the key of a custom data directory apart from the app's", async () => {
  await createKeychainSecretStore('/custom').setPrivateKey(createCredentials().privateKeyPem);

  expect(await createKeychainSecretStore().getPrivateKey()).toBeNull();
});
