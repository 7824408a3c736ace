import crypto from 'node:crypto';

import { createCryptoProvider } from '@sidehop/core';

import { createCertificate } from '../../core/identity/certificate';

export function createCredentials() {
  const { publicKey, privateKey } = crypto.generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const keyPair = { publicKeyPem: publicKey, privateKeyPem: privateKey };
  const certPem = createCertificate(createCryptoProvider(crypto), keyPair);
  const { fingerprint256 } = new crypto.X509Certificate(certPem);
  const fingerprint = fingerprint256.replaceAll(':', '').toLowerCase();
  return { certPem, privateKeyPem: privateKey, fingerprint };
}
