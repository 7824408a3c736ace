import type { KeyValueStore } from '@sidehop/core';

import { type CreateFixture, registerFixture } from './fixture';

interface KeyValueStoreFixture {
  /** Opens the same, initially empty, store as a new launch would. */
  openStore: () => KeyValueStore;
}

export function describeKeyValueStoreContract(
  name: string,
  createFixture: CreateFixture<KeyValueStoreFixture>,
) {
  describe(`KeyValueStore contract: ${name}`, () => {
    const fixture = registerFixture(createFixture);

    it('returns null for a missing key', async () => {
      expect(await fixture.openStore().getItem('settings')).toBeNull();
    });

    it.each([
      ['empty', ''],
      ['multi-byte', '{"name":"año 🙂"}\r\n'],
      ['large', 'x'.repeat(2_000_000)],
    ])('keeps a value that is %s across launches', async (_description, value) => {
      await fixture.openStore().setItem('settings', value);

      expect(await fixture.openStore().getItem('settings')).toBe(value);
    });

    it.each([[[]], [['..', 'a.json', 'a.tmp', 'con', 'history-1', 'x'.repeat(100)]]])(
      'lists exactly the keys %j',
      async (keys) => {
        const store = fixture.openStore();

        await Promise.all(keys.map((key) => store.setItem(key, 'value')));

        expect((await store.listKeys()).sort()).toEqual(keys);
      },
    );

    it('applies overlapping writes to one key in order', async () => {
      const store = fixture.openStore();

      await Promise.all(
        ['x'.repeat(2_000_000), 'second', 'last'].map((value) => store.setItem('key', value)),
      );

      expect(await store.getItem('key')).toBe('last');
    });

    it('applies a delete after the pending write to its key', async () => {
      const store = fixture.openStore();

      await Promise.all([store.setItem('key', 'value'), store.deleteItem('key')]);

      expect(await store.listKeys()).toEqual([]);
    });

    it('ignores the deletion of a missing key', async () => {
      await expect(fixture.openStore().deleteItem('key')).resolves.toBeUndefined();
    });
  });
}
