import * as crypto from 'node:crypto';

import { validate } from 'uuid';
import { describe, expect, it } from 'vitest';

import { createCryptoProvider } from './cryptoProvider';
import { createUuidFactory } from './uuid';

describe('createUuidFactory', () => {
  it('returns distinct valid UUIDs across several draws of random bytes', () => {
    const uuids = Array.from({ length: 1000 }, createUuidFactory(createCryptoProvider(crypto)));
    expect(new Set(uuids.filter((uuid) => validate(uuid))).size).toBe(1000);
  });
});
