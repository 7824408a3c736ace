import { readFileSync, renameSync, symlinkSync } from 'node:fs';

import { registerFixture } from '@sidehop/test/contracts/fixture';
import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { describe, expect, it, vi } from 'vitest';

import { renameWithoutReplacing, retryWhileLocked } from './rename';

function throwSystemError(code) {
  throw Object.assign(new Error(code), { code });
}

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, linkSync: () => throwSystemError('EPERM'), renameSync: vi.fn(fs.renameSync) };
});

describe('renameWithoutReplacing on a volume without hard links', () => {
  const files = registerFixture(createTemporaryDirectory);
  const renamePart = () =>
    renameWithoutReplacing(files.writeFile('x.part', 'new'), files.getPath('a.txt'));

  it('renames to a free name', () => {
    expect(renamePart()).toBe(true);
    expect(files.listFiles()).toEqual(['a.txt']);
    expect(readFileSync(files.getPath('a.txt'), 'utf8')).toBe('new');
  });

  it('keeps an existing file', () => {
    const path = files.writeFile('a.txt', 'old');

    expect(renamePart()).toBe(false);
    expect(readFileSync(path, 'utf8')).toBe('old');
  });

  it('does not follow a dangling link', () => {
    symlinkSync(files.getPath('missing'), files.getPath('a.txt'), 'junction');

    expect(renamePart()).toBe(false);
    expect(files.listFiles()).toEqual(['x.part']);
  });

  it('leaves no placeholder when the rename fails', () => {
    vi.mocked(renameSync).mockImplementationOnce(() => throwSystemError('EIO'));

    expect(renamePart).toThrow('EIO');
    expect(files.listFiles()).toEqual(['x.part']);
  });
});

describe('retryWhileLocked', () => {
  it('repeats an operation until the lock is released', () => {
    const operation = vi.fn().mockImplementationOnce(() => throwSystemError('EBUSY'));

    retryWhileLocked(operation, [0, 0]);

    expect(operation).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['EBUSY', 3],
    ['ENOENT', 1],
  ])('rethrows %s after %d calls', (code, expectedCallCount) => {
    const operation = vi.fn(() => throwSystemError(code));

    expect(() => retryWhileLocked(operation, [0, 0])).toThrow(code);
    expect(operation).toHaveBeenCalledTimes(expectedCallCount);
  });
});
