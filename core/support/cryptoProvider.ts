import type { CryptoProvider, KeyPair } from '../interfaces/cryptoProvider';

const KEY_PAIR_OPTIONS = {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
} as const;

/** The part of `node:crypto` that Sidehop calls. react-native-quick-crypto implements it too. */
interface CryptoModule {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: string): { update(bytes: Uint8Array): { digest(): Uint8Array } };
  timingSafeEqual(left: Uint8Array, right: Uint8Array): boolean;
  generateKeyPair(
    type: 'rsa',
    options: typeof KEY_PAIR_OPTIONS,
    callback: (error?: Error | null, publicKey?: unknown, privateKey?: unknown) => void,
  ): void;
  sign(algorithm: string, message: Uint8Array, key: string): Uint8Array;
  verify(algorithm: string, message: Uint8Array, key: string, signature: Uint8Array): boolean;
}

function generateKeyPair(cryptoModule: CryptoModule): Promise<KeyPair> {
  return new Promise((resolve, reject) => {
    cryptoModule.generateKeyPair('rsa', KEY_PAIR_OPTIONS, (error, publicKey, privateKey) => {
      if (error) reject(error);
      else resolve({ publicKeyPem: publicKey as string, privateKeyPem: privateKey as string });
    });
  });
}

export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => cryptoModule.randomBytes(byteCount),
    computeSha256: (bytes) => cryptoModule.createHash('sha256').update(bytes).digest(),
    isEqualInConstantTime: (left, right) => cryptoModule.timingSafeEqual(left, right),
    generateKeyPair: () => generateKeyPair(cryptoModule),
    signMessage: (privateKeyPem, message) => cryptoModule.sign('sha256', message, privateKeyPem),
    verifySignature: (publicKeyPem, message, signature) =>
      cryptoModule.verify('sha256', message, publicKeyPem, signature),
  };
}
