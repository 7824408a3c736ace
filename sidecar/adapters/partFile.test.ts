import { open } from 'node:fs/promises';

import { MIB } from '@sidehop/core';
import { expectErrorCode } from '@sidehop/test/contracts/fixture';
import { expect, it, vi } from 'vitest';

import { createPartFile } from './partFile';

vi.mock('node:fs/promises');
vi.mock('./downloadMark');

async function createPart(overrides) {
  const file = {
    writev: async ([chunk]) => ({ bytesWritten: chunk.length }),
    datasync: vi.fn(async () => {}),
    sync: async () => {},
    close: async () => {},
    ...overrides,
  };
  vi.mocked(open).mockResolvedValue(file);
  return { file, part: await createPartFile({ directoryUri: '/downloads', partName: 'x.part' }) };
}

const rejectWith = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

it.each([
  ['ENOSPC', 'insufficient_storage'],
  ['EDQUOT', 'insufficient_storage'],
  ['EIO', 'write_failed'],
])('reports a short write followed by %s as %s', async (systemCode, expectedCode) => {
  const { part } = await createPart({ appendFile: rejectWith(systemCode) });

  await expectErrorCode(part.write([Uint8Array.of(1), Uint8Array.of(2)]), expectedCode);
});

it('flushes a large file while it is written', async () => {
  const { file, part } = await createPart({});
  const chunk = new Uint8Array(MIB);

  for (let index = 0; index < 100; index++) await part.write([chunk]);

  expect(file.datasync).toHaveBeenCalledTimes(3);
});

it('fails the commit after a background flush has failed', async () => {
  const { part } = await createPart({ datasync: rejectWith('ENOSPC') });
  await part.write([new Uint8Array(32 * MIB)]);

  await expectErrorCode(part.commit({ name: 'a', modifiedAt: null }), 'insufficient_storage');
});
