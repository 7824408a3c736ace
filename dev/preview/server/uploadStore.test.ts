import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { Readable } from 'node:stream';

import { createNodeFileSource } from '@sidehop/sidecar/adapters';
import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { expect, it, onTestFinished } from 'vitest';

import { uploadSchema, UploadStore } from './uploadStore';

const UPLOAD = {
  sourceId: randomUUID(),
  kind: 'file',
  relativePath: 'Lisbon/Day 2/100% año.jpg',
  modifiedAt: Date.UTC(2019, 5, 1, 10),
};

async function createStore() {
  const store = await UploadStore.create();
  onTestFinished(() => store.deleteAll());
  return { store, fileSource: store.wrapFileSource(createNodeFileSource()) };
}

function createUserFile() {
  const { writeFile, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);
  return writeFile('diary.txt', 'private');
}

it('keeps the name, tree and modification time of an upload', async () => {
  const { store, fileSource } = await createStore();

  const uri = await store.saveEntry(UPLOAD, Readable.from('photo'));

  expect((await fileSource.listSource(uri)).files).toMatchObject([
    { segments: ['Lisbon', 'Day 2', '100% año.jpg'], size: 5, modifiedAt: UPLOAD.modifiedAt },
  ]);
});

it('deletes an upload when the engine releases it', async () => {
  const { store, fileSource } = await createStore();

  await fileSource.releaseSource(await store.saveEntry(UPLOAD, Readable.from('photo')));

  expect(readdirSync(store.directory)).toEqual([]);
});

it('refuses to list a file that was not uploaded', async () => {
  const { fileSource } = await createStore();

  await expect(fileSource.listSource(createUserFile())).rejects.toMatchObject({
    code: 'source_unreadable',
  });
});

it('keeps a released file that was not uploaded', async () => {
  const { fileSource } = await createStore();
  const path = createUserFile();

  await fileSource.releaseSource(path);

  expect(existsSync(path)).toBe(true);
});

it.each(['', '/x', '../x', 'a/../../x', 'a//b', './a'])('refuses the path "%s"', (relativePath) => {
  expect(uploadSchema.safeParse({ ...UPLOAD, relativePath }).success).toBe(false);
});
