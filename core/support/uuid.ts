import { v4 } from 'uuid';

import type { CryptoProvider } from '../interfaces/cryptoProvider';

const UUID_BYTES = 16;

export function createUuid(cryptoProvider: CryptoProvider): string {
  return v4({ random: cryptoProvider.getRandomBytes(UUID_BYTES) });
}
