import nodeCrypto from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCryptoProvider } from '../support/cryptoProvider';
import { computeFingerprint, createCertificate } from './certificate';

const cryptoProvider = createCryptoProvider(nodeCrypto);
const keyPair = await cryptoProvider.generateKeyPair();
const certPem = createCertificate(cryptoProvider, keyPair);
const certificate = new nodeCrypto.X509Certificate(certPem);

describe('a certificate, as OpenSSL reads it', () => {
  it('has a valid self-signature', () => {
    expect(certificate.verify(certificate.publicKey)).toBe(true);
  });

  it('holds the public half of the RSA 2048 key', () => {
    expect(certificate.publicKey.asymmetricKeyDetails.modulusLength).toBe(2048);
    expect(certificate.checkPrivateKey(nodeCrypto.createPrivateKey(keyPair.privateKeyPem))).toBe(
      true,
    );
  });

  it('has the fingerprint that computeFingerprint returns', () => {
    const expectedFingerprint = certificate.fingerprint256.replaceAll(':', '').toLowerCase();

    expect(computeFingerprint(cryptoProvider, certPem)).toBe(expectedFingerprint);
  });
});
