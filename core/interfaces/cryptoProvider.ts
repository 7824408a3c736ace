export interface KeyPair {
  /** SPKI */
  publicKeyPem: string;
  /** Unencrypted PKCS#8 */
  privateKeyPem: string;
}

export interface CryptoProvider {
  /** From a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Uint8Array;
  /** `left` and `right` have the same length. */
  isEqualInConstantTime(left: Uint8Array, right: Uint8Array): boolean;
  /** RSA 2048, generated off the JavaScript thread. */
  generateKeyPair(): Promise<KeyPair>;
  /** RSASSA-PKCS1-v1_5 with SHA-256. */
  signMessage(privateKeyPem: string, message: Uint8Array): Uint8Array;
  verifySignature(publicKeyPem: string, message: Uint8Array, signature: Uint8Array): boolean;
}
