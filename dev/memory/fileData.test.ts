import { createHash } from 'node:crypto';

import { MIB } from '@sidehop/core';
import { expect, it } from 'vitest';

import { FileData } from './fileData';

const source = FileData.createSynthetic(3 * MIB);

function copyChunks(chunkIndexes) {
  const copy = new FileData();
  for (const index of chunkIndexes) copy.append(source.read(index * MIB, new Uint8Array(MIB)));
  return copy;
}

it('gives an intact copy of a synthetic file the same hash', () => {
  expect(copyChunks([0, 1, 2]).computeSha256()).toBe(source.computeSha256());
});

it('gives a copy with reordered chunks another hash', () => {
  expect(copyChunks([0, 2, 1]).computeSha256()).not.toBe(source.computeSha256());
});

it('hashes the same bytes that it reads', () => {
  const copy = copyChunks([0, 2, 1]);
  const expectedHash = createHash('sha256').update(copy.readPrefix(Infinity)).digest('hex');

  expect(copy.computeSha256()).toBe(expectedHash);
});

it('reads the end of a synthetic file beyond 4 GiB', () => {
  const data = FileData.createSynthetic(2 ** 32 + 1);

  expect(data.read(2 ** 32 - 1, new Uint8Array(10))).toHaveLength(2);
});
