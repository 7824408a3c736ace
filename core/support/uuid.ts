import { v4 } from 'uuid';

import type { CryptoProvider } from '../interfaces/cryptoProvider';

const UUID_BYTES = 16;
const UUID_COUNT_PER_CALL = 256;

export function createUuid(cryptoProvider: CryptoProvider): string {
  return v4({ random: cryptoProvider.getRandomBytes(UUID_BYTES) });
}

/** Like `createUuid`, for one ID per file: it draws the random bytes of many in one native call. */
export function createUuidFactory(cryptoProvider: CryptoProvider): () => string {
  let unusedBytes: Uint8Array = new Uint8Array();
  return () => {
    if (unusedBytes.length === 0)
      unusedBytes = cryptoProvider.getRandomBytes(UUID_BYTES * UUID_COUNT_PER_CALL);
    const random = unusedBytes.subarray(0, UUID_BYTES);
    unusedBytes = unusedBytes.subarray(UUID_BYTES);
    return v4({ random });
  };
}
