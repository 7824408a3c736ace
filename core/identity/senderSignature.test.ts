import nodeCrypto from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCryptoProvider } from '../support/cryptoProvider';
import { computeFingerprint, createCertificate } from './certificate';
import { isSignatureValid, signChallenge } from './senderSignature';

const RECEIVER_FINGERPRINT = 'a'.repeat(64);
const CHALLENGE = 'challenge-1';
const cryptoProvider = createCryptoProvider(nodeCrypto);

async function createProof() {
  const keyPair = await cryptoProvider.generateKeyPair();
  const certPem = createCertificate(cryptoProvider, keyPair);
  const signature = signChallenge(cryptoProvider, keyPair, RECEIVER_FINGERPRINT, CHALLENGE);
  return { certPem, signature, fingerprint: computeFingerprint(cryptoProvider, certPem) };
}

const [proof, otherProof] = await Promise.all([createProof(), createProof()]);

describe('signChallenge', () => {
  it('signs the text that the protocol defines', () => {
    const message = Buffer.from(`sidehop-prepare-v1\n${RECEIVER_FINGERPRINT}\n${CHALLENGE}`);
    const signature = Buffer.from(proof.signature, 'base64');

    expect(nodeCrypto.verify('sha256', message, proof.certPem, signature)).toBe(true);
  });
});

describe('isSignatureValid', () => {
  it('accepts a signature for this receiver and challenge', () => {
    expect(isSignatureValid(cryptoProvider, proof, RECEIVER_FINGERPRINT, CHALLENGE)).toBe(true);
  });

  it.each([
    ['another receiver', 'b'.repeat(64), CHALLENGE],
    ['another challenge', RECEIVER_FINGERPRINT, 'challenge-2'],
  ])('refuses a signature replayed for %s', (_, receiverFingerprint, challenge) => {
    expect(isSignatureValid(cryptoProvider, proof, receiverFingerprint, challenge)).toBe(false);
  });

  it.each([
    ["another device's fingerprint", { fingerprint: otherProof.fingerprint }],
    ["another device's certificate", { ...otherProof, signature: proof.signature }],
    [
      "another device's certificate ahead of its own",
      { certPem: otherProof.certPem + proof.certPem, fingerprint: otherProof.fingerprint },
    ],
    ['an empty certificate', { certPem: '' }],
    ['a truncated certificate', { certPem: proof.certPem.replace(/\n.{64}/, '') }],
    ['an empty signature', { signature: '' }],
    ['a signature that is not base64', { signature: '%%%' }],
  ])('refuses %s', (_, changes) => {
    const changedProof = { ...proof, ...changes };

    expect(isSignatureValid(cryptoProvider, changedProof, RECEIVER_FINGERPRINT, CHALLENGE)).toBe(
      false,
    );
  });
});
