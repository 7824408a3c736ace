import { beforeAll, describe, expect, it } from 'vitest';

import { prebuildApp } from './support/expo';
import { runCommand } from './support/repository';

describe('expo prebuild', () => {
  let cwd;

  beforeAll(async () => {
    cwd = await prebuildApp('all');
  });

  it('changes no tracked file', async () => {
    expect(await runCommand('git', ['diff'], { cwd })).toBe('');
  });

  it('creates only files that Git ignores', async () => {
    const args = ['ls-files', '--others', '--exclude-standard'];

    expect(await runCommand('git', args, { cwd })).toBe('');
  });
});
