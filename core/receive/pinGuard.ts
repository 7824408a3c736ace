import type { CryptoProvider } from '../interfaces/cryptoProvider';
import {
  BASE_LOCKOUT_MS,
  MAX_LOCKOUT_MS,
  MAX_PIN_ATTEMPT_COUNT,
  PIN_LENGTH,
} from '../protocol/constants';
import { concatenateChunks, convertToBytes, viewAsBuffer } from '../support/bytes';

const SALT_BYTES = 16;
const PIN_COUNT = 10 ** PIN_LENGTH;
/** Random values from here up would make the low PINs more likely, so they are drawn again. */
const UNBIASED_LIMIT = 2 ** 32 - (2 ** 32 % PIN_COUNT);

export function generatePin(cryptoProvider: Pick<CryptoProvider, 'getRandomBytes'>): string {
  const randomValue = viewAsBuffer(cryptoProvider.getRandomBytes(4)).readUInt32BE(0);
  if (randomValue >= UNBIASED_LIMIT) return generatePin(cryptoProvider);
  return String(randomValue % PIN_COUNT).padStart(PIN_LENGTH, '0');
}

/** Keeps a salted hash of one PIN, and counts the wrong attempts. */
export class PinGuard {
  private readonly salt: Uint8Array;
  private readonly pinHash: Uint8Array;
  private failedAttempts = 0;
  private lockoutCount = 0;

  constructor(
    private readonly cryptoProvider: CryptoProvider,
    pin: string,
  ) {
    this.salt = cryptoProvider.getRandomBytes(SALT_BYTES);
    this.pinHash = this.hashPin(pin);
  }

  checkPin(pin: string): boolean {
    const isCorrect = this.cryptoProvider.isEqualInConstantTime(this.hashPin(pin), this.pinHash);
    this.failedAttempts = isCorrect ? 0 : this.failedAttempts + 1;
    return isCorrect;
  }

  getRemainingAttemptCount(): number {
    return Math.max(0, MAX_PIN_ATTEMPT_COUNT - this.failedAttempts);
  }

  /** Returns the lockout's duration in milliseconds, which doubles each time. */
  startLockout(): number {
    const durationMs = Math.min(BASE_LOCKOUT_MS * 2 ** this.lockoutCount, MAX_LOCKOUT_MS);
    this.lockoutCount += 1;
    return durationMs;
  }

  endLockout(): void {
    this.failedAttempts = 0;
  }

  private hashPin(pin: string): Uint8Array {
    return this.cryptoProvider.computeSha256(concatenateChunks([this.salt, convertToBytes(pin)]));
  }
}
