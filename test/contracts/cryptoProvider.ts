import { createPublicKey, sign } from 'node:crypto';

import { convertToBytes, convertToText, type CryptoProvider } from '@sidehop/core';

const MESSAGE = convertToBytes('message');

export function describeCryptoProviderContract(name: string, cryptoProvider: CryptoProvider) {
  describe(`CryptoProvider contract: ${name}`, () => {
    let keyPair;
    let signature;

    beforeAll(async () => {
      keyPair = await cryptoProvider.generateKeyPair();
      signature = new Uint8Array(sign('sha256', MESSAGE, keyPair.privateKeyPem));
    });

    it('returns the requested number of random bytes', () => {
      expect(cryptoProvider.getRandomBytes(32)).toHaveLength(32);
    });

    it('returns different random bytes on each call', () => {
      expect(cryptoProvider.getRandomBytes(32)).not.toEqual(cryptoProvider.getRandomBytes(32));
    });

    it('hashes only the bytes of the given view', () => {
      const digest = cryptoProvider.computeSha256(convertToBytes('-abc-').subarray(1, 4));

      expect(convertToText(digest, 'hex')).toBe(
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      );
    });

    it.each([
      ['abc', 'abc', true],
      ['abc', 'abd', false],
    ])('compares %s with %s', (left, right, expected) => {
      expect(
        cryptoProvider.isEqualInConstantTime(convertToBytes(left), convertToBytes(right)),
      ).toBe(expected);
    });

    it('generates an RSA 2048 key pair as SPKI and PKCS#8', () => {
      expect(keyPair.publicKeyPem).toMatch(/^-----BEGIN PUBLIC KEY-----/);
      expect(keyPair.privateKeyPem).toMatch(/^-----BEGIN PRIVATE KEY-----/);
      expect(createPublicKey(keyPair.publicKeyPem).asymmetricKeyDetails.modulusLength).toBe(2048);
    });

    it('signs with RSASSA-PKCS1-v1_5 and SHA-256', () => {
      expect([...cryptoProvider.signMessage(keyPair.privateKeyPem, MESSAGE)]).toEqual([
        ...signature,
      ]);
    });

    it('accepts a valid signature', () => {
      expect(cryptoProvider.verifySignature(keyPair.publicKeyPem, MESSAGE, signature)).toBe(true);
    });

    it('refuses the signature of another message', () => {
      const message = convertToBytes('another message');

      expect(cryptoProvider.verifySignature(keyPair.publicKeyPem, message, signature)).toBe(false);
    });

    it('refuses a truncated signature', () => {
      const truncated = signature.subarray(0, 10);

      expect(cryptoProvider.verifySignature(keyPair.publicKeyPem, MESSAGE, truncated)).toBe(false);
    });
  });
}
