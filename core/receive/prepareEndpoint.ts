import type { TransferContext } from '../engine/context';
import { assertBodySize, readBodyText } from '../http/body';
import type { HttpRequest } from '../http/request';
import { isSignatureValid } from '../identity/senderSignature';
import {
  DEFAULT_PORT,
  LARGE_PREPARE_BODY_BYTES,
  MAX_PREPARE_BODY_BYTES,
} from '../protocol/constants';
import { Refusal } from '../protocol/refusal';
import type { SenderClaim } from '../protocol/schemas';
import { LargeBodySlot } from './largeBodySlot';
import { parsePrepareBody } from './parsePrepareBody';
import type { ReceiveSession } from './receiveSession';
import type { SessionRegistry } from './sessionRegistry';

/** Turns a `/prepare` request into a session, or refuses it. */
export class PrepareEndpoint {
  private readonly largeBodySlot: LargeBodySlot;

  constructor(
    private readonly context: TransferContext,
    private readonly registry: SessionRegistry,
  ) {
    this.largeBodySlot = new LargeBodySlot(context.adapters.clock);
  }

  async openSession(request: HttpRequest): Promise<ReceiveSession> {
    const ip = request.connection.remoteIp;
    if (this.registry.rateLimiter.isLimited(ip)) throw new Refusal('rate_limited');
    // A sender that has its last response may ask again before the clean-up has finished.
    await this.registry.currentSession?.waitForCleanUp();
    const { sender: claim, offer, bodyLength } = await this.readBody(request);
    const unfinishedSession = this.registry.getUnfinishedSession();
    // Before the signature check: the challenge that a second sender signed has just been replaced.
    if (unfinishedSession && !canReplaceSession(claim, unfinishedSession))
      throw new Refusal('busy');
    const isSenderVerified = this.verifySender(claim);
    await unfinishedSession?.cancelSession('peer');
    if (this.context.store.getState().receiver.status === 'off') throw new Refusal('not_found');

    const { deviceId, name, platform, fp: fingerprint } = claim;
    const sender = { deviceId, name, platform, fingerprint, ip, port: DEFAULT_PORT };
    return this.registry.openSession({ sender, isSenderVerified, offer }, bodyLength);
  }

  private async readBody(request: HttpRequest) {
    const declaredBytes = request.contentLength ?? 0;
    const admitBytes = (byteCount: number) => {
      if (Math.max(declaredBytes, byteCount) <= LARGE_PREPARE_BODY_BYTES) return;
      if (this.registry.getUnfinishedSession()) throw new Refusal('busy');
      this.largeBodySlot.acquireSlot(request.connection, byteCount);
    };
    assertBodySize(declaredBytes, MAX_PREPARE_BODY_BYTES);
    try {
      admitBytes(0);
      const text = await readBodyText(request, MAX_PREPARE_BODY_BYTES, admitBytes);
      this.largeBodySlot.preventEviction(request.connection);
      const bodyLength = text.length;
      return { bodyLength, ...(await parsePrepareBody(this.context.adapters.clock, text)) };
    } finally {
      this.largeBodySlot.releaseSlot(request.connection);
    }
  }

  /** Returns `false` for an unsigned request, and throws for a wrong signature. */
  private verifySender({ certPem, signature, fp }: SenderClaim): boolean {
    if (signature === undefined) return false;
    const isValid =
      certPem !== undefined &&
      isSignatureValid(
        this.context.adapters.cryptoProvider,
        { certPem, signature, fingerprint: fp },
        this.context.getIdentity().fingerprint,
        this.registry.challenge,
      );
    if (!isValid) throw new Refusal('invalid_signature');
    return true;
  }
}

/** A signed request replaces its own sender's unfinished session, once its signature is checked. */
function canReplaceSession(claim: SenderClaim, session: ReceiveSession): boolean {
  return (
    claim.signature !== undefined &&
    session.isSenderVerified &&
    session.transfer.fields.peer.fingerprint === claim.fp
  );
}
