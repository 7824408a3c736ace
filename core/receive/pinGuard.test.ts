import * as crypto from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createCryptoProvider } from '../support/cryptoProvider';
import { generatePin, PinGuard } from './pinGuard';

function createRandomSource(...values) {
  return { getRandomBytes: () => Buffer.from(values.shift().toString(16).padStart(8, '0'), 'hex') };
}

describe('generatePin', () => {
  it.each([
    [0, '000000'],
    [1_000_042, '000042'],
    [999_999, '999999'],
  ])('turns the random value %i into %s', (value, expected) => {
    expect(generatePin(createRandomSource(value))).toBe(expected);
  });

  it('draws again for a value that would favour the low PINs', () => {
    expect(generatePin(createRandomSource(4_294_000_000, 123_456))).toBe('123456');
  });
});

describe('PinGuard', () => {
  it('compares hashes in constant time', () => {
    const cryptoProvider = createCryptoProvider(crypto);
    const comparison = vi.spyOn(cryptoProvider, 'isEqualInConstantTime');
    new PinGuard(cryptoProvider, '482907').checkPin('000000');
    expect(comparison.mock.calls.flat().map((hash) => hash.length)).toEqual([32, 32]);
  });

  it('does not keep the digits', () => {
    expect(JSON.stringify(new PinGuard(createCryptoProvider(crypto), '482907'))).not.toContain(
      '482907',
    );
  });

  it('resets the attempts after the correct PIN', () => {
    const guard = new PinGuard(createCryptoProvider(crypto), '482907');
    guard.checkPin('000000');
    guard.checkPin('482907');
    expect(guard.getRemainingAttemptCount()).toBe(5);
  });

  it('doubles the lockout up to 30 minutes', () => {
    const guard = new PinGuard(createCryptoProvider(crypto), '482907');
    const seconds = Array.from({ length: 8 }, () => guard.startLockout() / 1000);
    expect(seconds).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
  });
});
