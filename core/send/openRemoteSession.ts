import type { TransferContext } from '../engine/context';
import { signChallenge } from '../identity/senderSignature';
import { STALL_TIMEOUT_MS } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import { infoResponseSchema, prepareResponseSchema, type SenderClaim } from '../protocol/schemas';
import type { AbortScope } from '../support/abortScope';
import type { Offer } from '../transfer/itemList';
import type { Transfer } from '../transfer/transfer';
import type { PeerClient } from './peerClient';
import { RemoteSession } from './remoteSession';

/** A phone can need this long to validate the longest list of files. */
const PREPARE_TIMEOUT_MS_PER_FILE = 0.25;

interface SessionRequest {
  context: TransferContext;
  client: PeerClient;
  transfer: Transfer;
  offer: Offer;
  scope: AbortScope;
}

/** Reads the receiver's challenge, and saves the device as TLS has now confirmed it. */
async function fetchChallenge({ context, client, transfer, scope }: SessionRequest) {
  const exchange = { endpoint: '/info', responseSchema: infoResponseSchema };
  const info = await scope.waitFor(client.sendRequest(exchange, STALL_TIMEOUT_MS));
  const { fingerprint, ip, port } = transfer.fields.peer;
  if (info.fp !== fingerprint) {
    throw new SidehopError(
      'identity_mismatch',
      'fp differs from the fingerprint of the certificate',
    );
  }
  const peer = {
    deviceId: info.deviceId,
    name: info.name,
    platform: info.platform,
    fingerprint,
    ip,
    port,
  };
  transfer.updateFields({ peer });
  await context.saveTrustedDevice(peer).catch(context.reportError);
  return info.challenge;
}

function createSenderClaim({ context, transfer }: SessionRequest, challenge?: string): SenderClaim {
  const identity = context.getIdentity();
  const { deviceId, name, platform, fingerprint, certPem } = identity;
  const claim = { deviceId, name, platform, fp: fingerprint };
  if (challenge === undefined) return claim;
  const receiverFingerprint = transfer.fields.peer.fingerprint;
  const signature = signChallenge(
    context.adapters.cryptoProvider,
    identity,
    receiverFingerprint,
    challenge,
  );
  return { ...claim, certPem, signature };
}

async function sendPrepare(request: SessionRequest): Promise<RemoteSession> {
  const { client, offer, scope } = request;
  const sender = createSenderClaim(request, await fetchChallenge(request));
  scope.throwIfAborted();
  // Not interrupted: only with the `sessionId` can a cancel take the request off the other screen.
  const { sessionId } = await client.sendRequest(
    { endpoint: '/prepare', body: { sender, ...offer }, responseSchema: prepareResponseSchema },
    STALL_TIMEOUT_MS + offer.files.length * PREPARE_TIMEOUT_MS_PER_FILE,
  );
  return new RemoteSession(client, sessionId, offer.files.length);
}

/** Asks the receiver for a session, with a signed request. */
export function openRemoteSession(request: SessionRequest): Promise<RemoteSession> {
  return sendPrepare(request).catch((error: unknown) => {
    // Another sender's session can replace the challenge between `/info` and `/prepare`.
    if (getErrorCode(error) === 'invalid_signature') return sendPrepare(request);
    throw error;
  });
}
