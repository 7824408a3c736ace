import type { Peer } from '../discovery/types';
import type { TransferContext } from '../engine/context';
import { DECISION_TIMEOUT_MS } from '../protocol/constants';
import { type ErrorCode, getErrorCode, SidehopError } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import { AbortScope } from '../support/abortScope';
import type { Offer } from '../transfer/itemList';
import { applyItemReports } from '../transfer/itemReports';
import type { StatePublisher } from '../transfer/statePublisher';
import { Transfer } from '../transfer/transfer';
import { openRemoteSession } from './openRemoteSession';
import { createOffer, type Payload } from './payload';
import { PeerClient } from './peerClient';
import { PinEntry } from './pinEntry';
import type { RemoteSession } from './remoteSession';
import { StatusPoller } from './statusPoller';
import type { OutgoingTransferState } from './types';
import { Uploader } from './uploader';

/** What these refusals mean to the sender: the receiver restarted, or left receive mode. */
const LOCAL_CODE_BY_REFUSAL: Partial<Record<ErrorCode, ErrorCode>> = {
  unknown_session: 'connection_lost',
  not_found: 'unreachable',
};

/** The sender's state machine: opens a session, then a `PinEntry`, then an `Uploader`. */
export class SendSession {
  readonly transfer: Transfer;
  private readonly offer: Offer;
  private readonly client: PeerClient;
  private readonly scope = new AbortScope();
  private remoteSession: RemoteSession | null = null;
  private pinEntry: PinEntry | null = null;
  private isReconnecting = false;

  constructor(
    private readonly context: TransferContext,
    private readonly publisher: StatePublisher,
    peer: Peer,
    readonly payload: Payload,
  ) {
    this.offer = createOffer(payload);
    this.transfer = new Transfer(context.adapters, publisher, peer, this.offer);
    this.client = new PeerClient(context.adapters, peer);
  }

  getState(): OutgoingTransferState {
    const isReconnecting = this.isReconnecting && !this.transfer.hasEnded();
    return { ...this.transfer.getState(), direction: 'send', isReconnecting };
  }

  /** Resolves when the session has ended, in whatever way. */
  async runSession(): Promise<void> {
    try {
      this.endSession(await this.runStages());
    } catch (error) {
      const isCancelled = this.transfer.fields.cancelledBy === 'local';
      if (isCancelled) await this.cancelOnReceiver();
      else this.endWithError(error);
    }
  }

  async submitPin(pin: string): Promise<void> {
    const { status, errorCode } = this.transfer.fields;
    if (!this.pinEntry || !this.transfer.hasStatus('awaitingPin', 'locked')) {
      throw new SidehopError(errorCode ?? 'invalid_state', `A ${status} session takes no PIN`);
    }
    try {
      await this.pinEntry.submitPin(pin);
    } catch (error) {
      if (error instanceof Refusal && error.code !== 'wrong_pin' && error.code !== 'locked') {
        await this.abortSession(error);
      }
      throw error;
    }
  }

  async cancelSession(): Promise<void> {
    if (this.transfer.hasEnded()) return;
    this.transfer.updateFields({ cancelledBy: 'local' });
    await this.abortSession(new SidehopError('cancelled', 'The user cancelled the session'));
  }

  private abortSession(error: SidehopError): Promise<void> {
    this.scope.abort(error);
    return this.transfer.waitUntilEnded();
  }

  private async runStages(): Promise<ErrorCode | null> {
    const { context, client, transfer, offer, scope } = this;
    const { adapters } = context;
    const remoteSession = await openRemoteSession({ context, client, transfer, offer, scope });
    this.remoteSession = remoteSession;
    this.pinEntry = new PinEntry(adapters.clock, transfer, remoteSession);
    transfer.updateFields({ decisionExpiresAt: adapters.clock.getTime() + DECISION_TIMEOUT_MS });

    const poller = new StatusPoller(adapters.clock, remoteSession, scope);
    const uploader = new Uploader({
      adapters,
      remoteSession,
      poller,
      scope,
      itemList: transfer.itemList,
      files: this.payload.files,
      setReconnecting: (isReconnecting) => this.setReconnecting(isReconnecting),
    });
    try {
      await this.pinEntry.waitUntilVerified(poller);
      return await uploader.uploadFiles();
    } finally {
      poller.stop();
    }
  }

  /** Adopts the receiver's result, which is `completed` if the last file won the race. */
  private async cancelOnReceiver(): Promise<void> {
    this.client.dropConnection();
    try {
      await this.remoteSession?.sendCancel();
      const hasStarted = this.transfer.hasStatus('transferring');
      const response = hasStarted ? await this.remoteSession?.fetchStatus() : undefined;
      if (response && 'items' in response) {
        applyItemReports(this.transfer.itemList, response.items);
        return this.endSession(response.sessionError ?? null);
      }
    } catch (error) {
      this.applyRefusal(error);
    }
    this.endSession('cancelled');
  }

  private endWithError(error: unknown): void {
    if (!(error instanceof SidehopError)) this.context.reportError(error);
    this.applyRefusal(error);
    const errorCode = getErrorCode(error);
    this.endSession(LOCAL_CODE_BY_REFUSAL[errorCode] ?? errorCode);
  }

  private applyRefusal(error: unknown): void {
    if (!(error instanceof Refusal)) return;
    const { items = [], isTimeout } = error.body;
    applyItemReports(this.transfer.itemList, items);
    if (isTimeout) this.transfer.updateFields({ isDecisionTimeout: true });
  }

  private endSession(errorCode: ErrorCode | null): void {
    this.scope.abort(new SidehopError('invalid_state', 'The session has ended'));
    this.client.close();
    this.transfer.endSession(errorCode);
  }

  private setReconnecting(isReconnecting: boolean): void {
    this.isReconnecting = isReconnecting;
    this.publisher.schedulePublish();
  }
}
