import { generateKeyPairSync } from 'node:crypto';

import type { CryptoProvider, KeyPair } from '@sidehop/core';
import { nodeCryptoProvider } from '@sidehop/sidecar/adapters';

const keyPairCache: KeyPair[] = [];

/** Synchronous, so that no real time has to pass while a manual clock advances. */
function generateKeyPair(): KeyPair {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { publicKeyPem: publicKey, privateKeyPem: privateKey };
}

/** Real cryptography. One provider never repeats a key pair, and the next one reuses them all. */
export function createTestCryptoProvider(): CryptoProvider {
  let keyPairIndex = 0;
  return {
    ...nodeCryptoProvider,
    generateKeyPair: async () => (keyPairCache[keyPairIndex++] ??= generateKeyPair()),
  };
}
