import type { TransferContext } from '../engine/context';
import { ENDED_SESSION_RETENTION_MS, MAX_PREPARE_BODY_BYTES } from '../protocol/constants';
import { Refusal } from '../protocol/refusal';
import { convertToText } from '../support/bytes';
import { createStatePublisher, type StatePublisher } from '../transfer/statePublisher';
import { DeclineRateLimiter } from './declineRateLimiter';
import { type IncomingRequest, ReceiveSession } from './receiveSession';

const CHALLENGE_BYTES = 16;
/** Ended sessions are forgotten early, oldest first, when their requests add up to more than this. */
const MAX_RETAINED_BYTES = MAX_PREPARE_BODY_BYTES / 2;
const MIN_SESSION_BYTES = 16 * 1024;

interface Entry {
  session: ReceiveSession;
  byteCount: number;
  /** In monotonic time. */
  retainedUntil: number;
}

/** Holds the one incoming session on the screen, and the ended ones that still answer. */
export class SessionRegistry {
  readonly rateLimiter: DeclineRateLimiter;
  /** The session in the engine's state. It stays after its end, until it is dismissed or replaced. */
  currentSession: ReceiveSession | null = null;
  challenge: string;
  private entries: Entry[] = [];
  private readonly publisher: StatePublisher;

  constructor(private readonly context: TransferContext) {
    this.rateLimiter = new DeclineRateLimiter(context.adapters.clock);
    this.challenge = this.createChallenge();
    this.publisher = createStatePublisher(
      context.store,
      'incomingTransfer',
      () => this.currentSession?.getState() ?? null,
    );
  }

  getUnfinishedSession(): ReceiveSession | null {
    return this.currentSession?.transfer.hasEnded() ? null : this.currentSession;
  }

  getSession(sessionId: string): ReceiveSession {
    const entry = this.entries.find(({ session }) => session.sessionId === sessionId);
    if (!entry || this.hasExpired(entry)) throw new Refusal('unknown_session');
    return entry.session;
  }

  /** `requestByteCount` stands for the memory that the session holds. */
  openSession(request: IncomingRequest, requestByteCount: number): ReceiveSession {
    if (this.getUnfinishedSession()) throw new Refusal('busy');
    this.forgetOldSessions();
    const session = new ReceiveSession(this.context, this.publisher, request);
    const byteCount = Math.max(requestByteCount, MIN_SESSION_BYTES);
    const entry = { session, byteCount, retainedUntil: Infinity };
    this.entries.unshift(entry);
    this.currentSession = session;
    this.challenge = this.createChallenge();
    session.showRequest();
    void session.transfer.waitUntilEnded().then(() => this.handleEnd(entry));
    return session;
  }

  dismissSession(): void {
    this.currentSession = null;
    this.forgetOldSessions();
    this.publisher.publishState();
  }

  private handleEnd(entry: Entry): void {
    const { status, peer } = entry.session.transfer.fields;
    if (status === 'declined') this.rateLimiter.recordDecline(peer.ip);
    entry.retainedUntil =
      this.context.adapters.clock.getMonotonicTime() + ENDED_SESSION_RETENTION_MS;
  }

  private hasExpired({ retainedUntil }: Entry): boolean {
    return this.context.adapters.clock.getMonotonicTime() >= retainedUntil;
  }

  private forgetOldSessions(): void {
    let newerByteCount = 0;
    this.entries = this.entries.filter((entry) => {
      const isWithinLimit = newerByteCount < MAX_RETAINED_BYTES;
      newerByteCount += entry.byteCount;
      return isWithinLimit && !this.hasExpired(entry);
    });
  }

  private createChallenge(): string {
    return convertToText(
      this.context.adapters.cryptoProvider.getRandomBytes(CHALLENGE_BYTES),
      'hex',
    );
  }
}
