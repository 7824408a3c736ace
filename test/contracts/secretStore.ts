import type { SecretStore } from '@sidehop/core';

import { createCredentials } from './credentials';
import { type CreateFixture, registerFixture } from './fixture';

interface SecretStoreFixture {
  /** Opens the same, initially empty, store as a new launch would. */
  openStore: () => SecretStore;
  /** Makes the underlying store unreadable. */
  lockStore: () => unknown;
}

export function describeSecretStoreContract(
  name: string,
  createFixture: CreateFixture<SecretStoreFixture>,
) {
  describe(`SecretStore contract: ${name}`, () => {
    const fixture = registerFixture(createFixture);
    const { privateKeyPem } = createCredentials();

    it('returns null before a key is stored', async () => {
      expect(await fixture.openStore().getPrivateKey()).toBeNull();
    });

    it('keeps the key across launches', async () => {
      await fixture.openStore().setPrivateKey(privateKeyPem);

      expect(await fixture.openStore().getPrivateKey()).toBe(privateKeyPem);
    });

    it('replaces the previous key', async () => {
      const store = fixture.openStore();
      await store.setPrivateKey(createCredentials().privateKeyPem);

      await store.setPrivateKey(privateKeyPem);

      expect(await store.getPrivateKey()).toBe(privateKeyPem);
    });

    it('rejects when locked, so that the key does not appear to be missing', async () => {
      await fixture.openStore().setPrivateKey(privateKeyPem);

      await fixture.lockStore();

      await expect(fixture.openStore().getPrivateKey()).rejects.toBeDefined();
    });
  });
}
