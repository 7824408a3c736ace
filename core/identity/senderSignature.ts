import type { CryptoProvider } from '../interfaces/cryptoProvider';
import { convertToBytes, convertToText } from '../support/bytes';
import { computeFingerprint, extractPublicKey } from './certificate';
import type { Identity } from './types';

interface SenderProof {
  certPem: string;
  /** Base64 */
  signature: string;
  /** The fingerprint that the sender claims. */
  fingerprint: string;
}

function createSignedMessage(receiverFingerprint: string, challenge: string): Uint8Array {
  return convertToBytes(`sidehop-prepare-v1\n${receiverFingerprint}\n${challenge}`);
}

/** Returns the base64 signature that proves `identity` to one receiver, for one request. */
export function signChallenge(
  cryptoProvider: CryptoProvider,
  identity: Pick<Identity, 'privateKeyPem'>,
  receiverFingerprint: string,
  challenge: string,
): string {
  const message = createSignedMessage(receiverFingerprint, challenge);
  return convertToText(cryptoProvider.signMessage(identity.privateKeyPem, message), 'base64');
}

/** False also for a malformed `certPem` or `signature`. */
export function isSignatureValid(
  cryptoProvider: CryptoProvider,
  { certPem, signature, fingerprint }: SenderProof,
  receiverFingerprint: string,
  challenge: string,
): boolean {
  const publicKeyPem = extractPublicKey(certPem);
  if (publicKeyPem === null) return false;
  try {
    return (
      computeFingerprint(cryptoProvider, certPem) === fingerprint &&
      cryptoProvider.verifySignature(
        publicKeyPem,
        createSignedMessage(receiverFingerprint, challenge),
        convertToBytes(signature, 'base64'),
      )
    );
  } catch {
    return false;
  }
}
