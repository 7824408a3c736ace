import type { Peer } from '../discovery/types';
import type { TransferContext } from '../engine/context';
import type { HttpRequest } from '../http/request';
import type { Timer } from '../interfaces/clock';
import { DECISION_TIMEOUT_MS } from '../protocol/constants';
import { type ErrorCode, SidehopError } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import type { SourceErrorCode, StatusResponse } from '../protocol/schemas';
import { createUuid } from '../support/uuid';
import type { Offer, TransferItem } from '../transfer/itemList';
import { createItemReports } from '../transfer/itemReports';
import type { StatePublisher } from '../transfer/statePublisher';
import { Transfer } from '../transfer/transfer';
import { assessTrust, assessUnverifiedSender, getDisplayName } from '../trust/assessTrust';
import type { TrustAssessment } from '../trust/types';
import { generatePin } from './pinGuard';
import { PinStage } from './pinStage';
import { RequestSelection } from './requestSelection';
import type { IncomingTransferState } from './types';
import { UploadStage } from './uploadStage';

export interface IncomingRequest {
  sender: Peer;
  isSenderVerified: boolean;
  offer: Offer;
}

/** The receiver's state machine: `pending` here, then a `PinStage`, then an `UploadStage`. */
export class ReceiveSession {
  /** The secret that the sender names in its requests. */
  readonly sessionId: string;
  readonly transfer: Transfer;
  readonly isSenderVerified: boolean;
  private readonly selection: RequestSelection;
  private readonly decisionTimer: Timer;
  private pinStage: PinStage | null = null;
  private uploadStage: UploadStage | null = null;
  /** Cached, because a client without the PIN can make it large and request it repeatedly. */
  private cancelRefusal: Refusal | null = null;

  constructor(
    private readonly context: TransferContext,
    private readonly publisher: StatePublisher,
    { sender, isSenderVerified, offer }: IncomingRequest,
  ) {
    const { clock, cryptoProvider } = context.adapters;
    this.sessionId = createUuid(cryptoProvider);
    this.isSenderVerified = isSenderVerified;
    this.transfer = new Transfer(context.adapters, publisher, sender, offer);
    this.selection = new RequestSelection(this.transfer);
    this.decisionTimer = clock.startTimer(DECISION_TIMEOUT_MS, () =>
      this.transfer.endSession('declined', { isDecisionTimeout: true }),
    );
  }

  /** Publishes the request. If the search for existing files fails, none is offered to skip. */
  showRequest(): void {
    const { createdAt } = this.transfer.fields;
    this.transfer.updateFields({ decisionExpiresAt: createdAt + DECISION_TIMEOUT_MS });
    this.selection.findExistingItems(this.context).then(
      () => this.publisher.publishState(),
      () => undefined,
    );
  }

  getState(): IncomingTransferState {
    return {
      ...this.transfer.getState(),
      ...this.selection.getState(),
      direction: 'receive',
      offeredFileCount: this.transfer.itemList.items.length,
      trust: this.assessSender(),
    };
  }

  // The user's decisions

  async trustSender(): Promise<void> {
    this.assertPending();
    if (!this.isSenderVerified) {
      throw new SidehopError('invalid_state', 'An unverified sender cannot be trusted');
    }
    await this.saveSender();
    this.publisher.publishState();
  }

  changeSelection(applyChange: (selection: RequestSelection) => void): void {
    this.assertPending();
    applyChange(this.selection);
    this.publisher.publishState();
  }

  async acceptRequest(): Promise<string> {
    this.assertPending();
    if (this.isSenderVerified && this.assessSender().level !== 'trusted') {
      throw new SidehopError('not_trusted', 'trustSender must be called before acceptRequest');
    }
    await this.context.openDownloadRoot();
    this.assertPending();
    const { fileCount, emptyDirectoryCount } = this.transfer.itemList.totals;
    if (fileCount + emptyDirectoryCount === 0) {
      throw new SidehopError('invalid_state', 'No entry of the request is selected');
    }
    this.decisionTimer.cancel();
    const pin = generatePin(this.context.adapters.cryptoProvider);
    this.pinStage = new PinStage(this.context.adapters, this.transfer, pin);
    if (this.isSenderVerified) this.saveSender().catch(this.context.reportError);
    return pin;
  }

  declineRequest(): Promise<void> {
    this.assertPending();
    return this.endSession('declined');
  }

  // Either side

  cancelSession(cancelledBy: 'local' | 'peer'): Promise<void> {
    if (!this.transfer.hasEnded() && !this.uploadStage?.cleanUp) {
      this.transfer.updateFields({ cancelledBy });
    }
    return this.endSession('cancelled');
  }

  /** Resolves after the clean-up. Has no effect on a session that has ended. */
  async endSession(errorCode: ErrorCode): Promise<void> {
    this.decisionTimer.cancel();
    this.pinStage?.stopTimers();
    if (this.uploadStage) await this.uploadStage.endSession(errorCode);
    else this.transfer.endSession(errorCode);
  }

  /** Resolves at once unless the session has its result and is still cleaning up. */
  async waitForCleanUp(): Promise<void> {
    await this.uploadStage?.cleanUp;
  }

  // The sender's requests

  async getStatusResponse(): Promise<StatusResponse> {
    await this.waitForCleanUp();
    const { fields, itemList } = this.transfer;
    switch (fields.status) {
      case 'pending':
        return { status: 'pending' };
      case 'awaitingPin':
      case 'locked':
        return this.getPinStage().getStatusResponse();
      case 'cancelled':
        this.cancelRefusal ??= new Refusal('cancelled', { items: createItemReports(itemList) });
        throw this.cancelRefusal;
      case 'declined':
      case 'expired':
        throw this.createEndRefusal(fields.status);
      default:
        return {
          status: fields.status,
          items: createItemReports(itemList),
          sessionError: fields.errorCode ?? undefined,
        };
    }
  }

  recordRequest(): void {
    this.uploadStage?.recordRequest();
  }

  /** Returns the ids of the files that the user deselected. */
  verifyPin(pin: string): string[] {
    this.assertNotWithdrawn();
    const pinStage = this.getPinStage();
    if (this.transfer.hasEnded() && !this.uploadStage) throw new Refusal('invalid_state');
    pinStage.assertPin(pin);
    pinStage.stopTimers();
    this.uploadStage ??= new UploadStage(this.context, this.transfer, this.getSenderName());
    return this.transfer.itemList.items.filter((item) => !item.isSelected).map((item) => item.id);
  }

  receiveUpload(request: HttpRequest, fileId: string, offset: number | undefined) {
    return this.getUploadStage().receiveUpload(request, this.getItem(fileId), offset);
  }

  failItem(fileId: string, errorCode: SourceErrorCode): Promise<void> {
    return this.getUploadStage().failItem(this.getItem(fileId), errorCode);
  }

  private getPinStage(): PinStage {
    if (!this.pinStage) throw new Refusal('invalid_state');
    return this.pinStage;
  }

  private getUploadStage(): UploadStage {
    this.assertNotWithdrawn();
    if (!this.uploadStage) throw new Refusal('not_verified');
    return this.uploadStage;
  }

  private getItem(fileId: string): TransferItem {
    const item = this.transfer.itemList.findItem(fileId);
    if (!item) throw new Refusal('unknown_file');
    return item;
  }

  private assertPending(): void {
    const { status } = this.transfer.fields;
    if (status !== 'pending') {
      throw new SidehopError('invalid_state', `The session's status is ${status}, not pending`);
    }
  }

  private assertNotWithdrawn(): void {
    const { status } = this.transfer.fields;
    if (status === 'declined' || status === 'expired' || status === 'cancelled') {
      throw this.createEndRefusal(status);
    }
  }

  private createEndRefusal(status: 'declined' | 'expired' | 'cancelled'): Refusal {
    return new Refusal(status, this.transfer.fields.isDecisionTimeout ? { isTimeout: true } : {});
  }

  private assessSender(): TrustAssessment {
    const assess = this.isSenderVerified ? assessTrust : assessUnverifiedSender;
    return assess(this.context.store.getState().knownDevices, this.transfer.fields.peer);
  }

  /** An unverified sender only claims its fingerprint, so it does not get that device's nickname. */
  private getSenderName(): string {
    const { peer } = this.transfer.fields;
    const { knownDevices } = this.context.store.getState();
    return this.isSenderVerified ? getDisplayName(knownDevices, peer) : peer.name;
  }

  private saveSender(): Promise<void> {
    return this.context.saveTrustedDevice({ ...this.transfer.fields.peer, port: null });
  }
}
