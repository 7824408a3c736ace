import forge from 'node-forge';

import type { CryptoProvider, KeyPair } from '../interfaces/cryptoProvider';
import { convertToBytes, convertToText } from '../support/bytes';

const { asn1, pki } = forge;

const SHA256_WITH_RSA_OID = '1.2.840.113549.1.1.11';
const SERIAL_NUMBER_RANDOM_BYTES = 15;
// Peers pin the fingerprint and ignore the dates. Fixed ones are right whatever the clock says.
const VALID_FROM = '2020-01-01T00:00:00Z';
const VALID_UNTIL = '2099-12-31T23:59:59Z';
const DISTINGUISHED_NAME = [{ name: 'commonName', value: 'Sidehop' }];

/** Throws if `certPem` is malformed. */
export function computeFingerprint(cryptoProvider: CryptoProvider, certPem: string): string {
  const der = convertToBytes(pki.pemToDer(certPem).getBytes(), 'latin1');
  return convertToText(cryptoProvider.computeSha256(der), 'hex');
}

/** Returns the public key as PEM, or `null` if `certPem` is malformed or holds no RSA key. */
export function extractPublicKey(certPem: string): string | null {
  try {
    return pki.publicKeyToPem(pki.certificateFromPem(certPem).publicKey);
  } catch {
    return null;
  }
}

/** Returns the public key as PEM, or `null` if `privateKeyPem` is not an RSA private key. */
export function derivePublicKey(privateKeyPem: string): string | null {
  try {
    const { n: modulus, e: exponent } = pki.privateKeyFromPem(privateKeyPem);
    return pki.publicKeyToPem(pki.rsa.setPublicKey(modulus, exponent));
  } catch {
    return null;
  }
}

/** `certificate.sign` computes RSA in JavaScript, which blocks Hermes for over a second. */
function signCertificate(
  cryptoProvider: CryptoProvider,
  certificate: forge.pki.Certificate,
  privateKeyPem: string,
): void {
  certificate.signatureOid = SHA256_WITH_RSA_OID;
  certificate.siginfo.algorithmOid = SHA256_WITH_RSA_OID;
  const [toBeSigned] = pki.certificateToAsn1(certificate).value as [forge.asn1.Asn1];
  const message = convertToBytes(asn1.toDer(toBeSigned).getBytes(), 'latin1');
  const signature = cryptoProvider.signMessage(privateKeyPem, message);
  certificate.signature = convertToText(signature, 'latin1');
}

/** Returns a self-signed X.509 certificate as PEM. It names neither the device nor its user. */
export function createCertificate(cryptoProvider: CryptoProvider, keyPair: KeyPair): string {
  const certificate = pki.createCertificate();
  const randomBytes = cryptoProvider.getRandomBytes(SERIAL_NUMBER_RANDOM_BYTES);
  // The first byte keeps the DER integer positive and minimally encoded.
  certificate.serialNumber = `01${convertToText(randomBytes, 'hex')}`;
  certificate.publicKey = pki.publicKeyFromPem(keyPair.publicKeyPem);
  certificate.validity = { notBefore: new Date(VALID_FROM), notAfter: new Date(VALID_UNTIL) };
  certificate.setSubject(DISTINGUISHED_NAME);
  certificate.setIssuer(DISTINGUISHED_NAME);
  certificate.setExtensions([
    { name: 'keyUsage', digitalSignature: true, keyEncipherment: true },
    { name: 'extKeyUsage', serverAuth: true },
  ]);
  signCertificate(cryptoProvider, certificate, keyPair.privateKeyPem);
  return pki.certificateToPem(certificate);
}
