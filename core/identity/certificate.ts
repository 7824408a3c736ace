import forge from 'node-forge';

import type { CryptoProvider } from '../interfaces/cryptoProvider';
import { convertToBytes, convertToText } from '../support/bytes';

/** Throws if `certPem` is malformed. */
export function computeFingerprint(cryptoProvider: CryptoProvider, certPem: string): string {
  const der = convertToBytes(forge.pki.pemToDer(certPem).getBytes(), 'latin1');
  return convertToText(cryptoProvider.computeSha256(der), 'hex');
}

/** Throws if `certPem` is malformed or holds no RSA key. */
export function extractPublicKey(certPem: string): string {
  return forge.pki.publicKeyToPem(forge.pki.certificateFromPem(certPem).publicKey);
}
