import nodeCrypto from 'node:crypto';

import { MemoryKeyValueStore } from '@sidehop/dev/memory/stores';
import { describe, expect, it, vi } from 'vitest';

import { RecordStore } from '../persistence/recordStore';
import { createCryptoProvider } from '../support/cryptoProvider';
import { systemClock } from '../support/systemClock';
import { HistoryStore } from './historyStore';

function createFile(index, changes = {}) {
  const name = `file-${index}.txt`;
  return {
    id: String(index),
    localUri: `/downloads/${name}`,
    name,
    relativePath: name,
    size: 4096,
    category: 'document',
    isText: false,
    senderName: 'Sender',
    senderFingerprint: 'a'.repeat(64),
    receivedAt: 1_768_470_060_000,
    ...changes,
  };
}

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

async function openHistory(keyValueStore, onChange = vi.fn()) {
  const cryptoProvider = createCryptoProvider(nodeCrypto);
  const recordStore = new RecordStore({ keyValueStore, cryptoProvider });
  const history = new HistoryStore(recordStore, systemClock, onChange);
  await history.listPages();
  return history;
}

/** Records `batchCount` batches of 128 files. */
async function createHistory(batchCount = 0) {
  const keyValueStore = new MemoryKeyValueStore();
  const history = await openHistory(keyValueStore);
  for (const batchIndex of listIndexes(batchCount)) {
    await history.appendFiles(
      listIndexes(128).map((index) => createFile(batchIndex * 128 + index)),
    );
  }
  return { history, keyValueStore };
}

async function listIds(history) {
  const pages = await history.loadPages();
  return pages.flatMap((page) => page.entries.map((entry) => Number(entry.file.id)));
}

describe('HistoryStore', () => {
  it('restores the order of arrival across more than ten pages', async () => {
    const { keyValueStore } = await createHistory(24);

    expect(await listIds(await openHistory(keyValueStore))).toEqual(listIndexes(24 * 128));
  });

  it('writes only the open page, however long the history is', async () => {
    const { history, keyValueStore } = await createHistory(81);
    const setItem = vi.spyOn(keyValueStore, 'setItem');

    await history.appendFiles([createFile(-1)]);

    expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).data.length)).toEqual([129]);
  });

  it('shares one write between concurrent calls', async () => {
    const { history, keyValueStore } = await createHistory();
    const setItem = vi.spyOn(keyValueStore, 'setItem');

    await Promise.all(listIndexes(50).map((index) => history.appendFiles([createFile(index)])));

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('stores a record that arrives during a write', async () => {
    const { history, keyValueStore } = await createHistory();
    let laterAppend;
    vi.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async () => {
      laterAppend = history.appendFiles([createFile(1)]);
    });

    await history.appendFiles([createFile(0)]);
    await laterAppend;

    expect(await listIds(await openHistory(keyValueStore))).toEqual([0, 1]);
  });

  it('records without reading a stored page', async () => {
    const { keyValueStore } = await createHistory(1);
    const getItem = vi.spyOn(keyValueStore, 'getItem');
    const history = await openHistory(keyValueStore);

    await history.appendFiles([createFile(128)]);

    expect(getItem).not.toHaveBeenCalled();
    expect(await listIds(history)).toEqual(listIndexes(129));
  });

  it('finds a recent record without reading older pages', async () => {
    const { keyValueStore } = await createHistory(6);
    const history = await openHistory(keyValueStore);
    const getItem = vi.spyOn(keyValueStore, 'getItem');

    expect(await history.getFiles(['700'])).toEqual([createFile(700)]);
    expect(getItem.mock.calls).toEqual([['history.2']]);
  });

  it('reports one change, when the oldest page has loaded', async () => {
    const { keyValueStore } = await createHistory(6);
    const onChange = vi.fn();
    const history = await openHistory(keyValueStore, onChange);
    await history.getFiles(['300']);
    expect(onChange).not.toHaveBeenCalled();

    await Promise.all([history.loadPages(), history.loadPages()]);

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('writes the records of a failed write again when it closes', async () => {
    const { history, keyValueStore } = await createHistory();
    keyValueStore.isReadOnly = true;
    await expect(history.appendFiles([createFile(0)])).rejects.toHaveProperty(
      'code',
      'persistence_failed',
    );
    keyValueStore.isReadOnly = false;

    await history.close();

    expect(await listIds(await openHistory(keyValueStore))).toEqual([0]);
  });

  it('reads a page again after a failed read', async () => {
    const { keyValueStore } = await createHistory(3);
    const history = await openHistory(keyValueStore);
    vi.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    await expect(history.loadPages()).rejects.toHaveProperty('code', 'persistence_failed');

    expect(await listIds(history)).toEqual(listIndexes(3 * 128));
  });

  it('keeps the other pages when one is corrupt', async () => {
    const { keyValueStore } = await createHistory(3);
    keyValueStore.items.set('history.1', '{"schemaVersion":1,"data":[{"id"');

    expect(await listIds(await openHistory(keyValueStore))).toEqual(listIndexes(256));
  });

  it('deletes a page with its last record', async () => {
    const { history, keyValueStore } = await createHistory(1);

    await history.removeFiles(listIndexes(128).map(String));

    expect(keyValueStore.items.size).toBe(0);
  });

  it('removes one record for a repeated id', async () => {
    const { history } = await createHistory();
    await history.appendFiles([createFile(0), createFile(1)]);

    await history.removeFiles(['0', '0', 'unknown']);

    expect(await listIds(history)).toEqual([1]);
  });

  it('drops a stored record whose URI a newer file has taken', async () => {
    const { history, keyValueStore } = await createHistory();
    await history.appendFiles([createFile(0)]);
    const reopenedHistory = await openHistory(keyValueStore);

    await reopenedHistory.appendFiles([createFile(1, { localUri: createFile(0).localUri })]);

    expect(await listIds(reopenedHistory)).toEqual([1]);
  });

  it('does not restore a dropped record when the newer one is removed', async () => {
    const { history, keyValueStore } = await createHistory();
    await history.appendFiles([createFile(0)]);
    const reopenedHistory = await openHistory(keyValueStore);
    await reopenedHistory.appendFiles([createFile(1, { localUri: createFile(0).localUri })]);

    await reopenedHistory.removeFiles(['1']);

    expect(await listIds(reopenedHistory)).toEqual([]);
  });
});
