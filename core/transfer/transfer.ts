import type { Peer } from '../discovery/types';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import type { Timer } from '../interfaces/clock';
import { MAX_PIN_ATTEMPT_COUNT } from '../protocol/constants';
import type { ErrorCode } from '../protocol/errors';
import { Condition } from '../support/async';
import { createUuid } from '../support/uuid';
import { ItemList, type Offer } from './itemList';
import { SpeedMeter } from './speedMeter';
import type { StatePublisher } from './statePublisher';
import { TransferRows } from './transferRows';
import { canTransition } from './transitions';
import {
  type EndedStatus,
  isEndedStatus,
  type SessionStatus,
  type TransferState,
  type TransferTotals,
} from './types';

const SPEED_REFRESH_INTERVAL_MS = 1000;

type DerivedField = keyof TransferTotals | 'direction' | 'bytesPerSecond' | 'rowRevision';
type SessionFields = Omit<TransferState, DerivedField>;

/** The record of one session, which is the same on both sides. */
export class Transfer {
  readonly itemList: ItemList;
  readonly rows: TransferRows;
  fields: Readonly<SessionFields>;
  private readonly speedMeter = new SpeedMeter();
  private readonly endCondition = new Condition();
  private speedRefreshTimer: Timer | null = null;

  constructor(
    private readonly adapters: Pick<EngineAdapters, 'clock' | 'cryptoProvider'>,
    private readonly publisher: StatePublisher,
    peer: Peer,
    offer: Offer,
  ) {
    this.itemList = new ItemList(offer, () => publisher.schedulePublish());
    this.rows = new TransferRows(this.itemList);
    this.fields = {
      id: createUuid(adapters.cryptoProvider),
      peer,
      status: 'pending',
      createdAt: adapters.clock.getTime(),
      decisionExpiresAt: null,
      isDecisionTimeout: false,
      pinExpiresAt: null,
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT,
      lockoutUntil: null,
      startedAt: null,
      endedAt: null,
      cancelledBy: null,
      errorCode: null,
    };
  }

  hasStatus(...statuses: SessionStatus[]): boolean {
    return statuses.includes(this.fields.status);
  }

  hasEnded(): boolean {
    return isEndedStatus(this.fields.status);
  }

  waitUntilEnded(): Promise<void> {
    return this.endCondition.waitUntil(() => this.hasEnded());
  }

  updateFields(changes: Partial<SessionFields>): void {
    const { status } = this.fields;
    if (changes.status && changes.status !== status && !canTransition(status, changes.status)) {
      throw new Error(`A session cannot change its status from ${status} to ${changes.status}`);
    }
    this.fields = { ...this.fields, ...changes };
    this.publisher.publishState();
  }

  startTransferring(): void {
    this.scheduleSpeedRefresh();
    this.updateFields({
      status: 'transferring',
      startedAt: this.adapters.clock.getTime(),
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT,
      lockoutUntil: null,
    });
  }

  /**
   * Ends the session, and every unfinished item with it. The status follows from `errorCode` and
   * the items, so two sides that agree on those agree on the result.
   */
  endSession(errorCode: ErrorCode | null, changes: Partial<SessionFields> = {}): void {
    if (this.hasEnded()) return;
    this.speedRefreshTimer?.cancel();
    const isWithdrawn = errorCode === 'declined' || errorCode === 'expired';
    for (const item of this.itemList.getUnfinishedItems()) {
      this.itemList.abortItem(item, isWithdrawn ? 'cancelled' : (errorCode ?? 'connection_lost'));
    }
    const status = this.getEndedStatus(errorCode);
    this.updateFields({
      ...changes,
      status,
      errorCode,
      endedAt: this.adapters.clock.getTime(),
      cancelledBy: status === 'cancelled' ? (this.fields.cancelledBy ?? 'peer') : null,
    });
    this.endCondition.notifyAll();
  }

  getState(): Omit<TransferState, 'direction'> {
    const { totals, revision } = this.itemList;
    return {
      ...this.fields,
      ...totals,
      errorCode: this.fields.errorCode ?? this.itemList.getFirstErrorCode(),
      bytesPerSecond: this.hasStatus('transferring')
        ? this.speedMeter.measureSpeed(this.adapters.clock.getMonotonicTime(), totals.sentBytes)
        : 0,
      rowRevision: revision,
    };
  }

  private getEndedStatus(errorCode: ErrorCode | null): EndedStatus {
    const isStatusCode =
      errorCode === 'declined' || errorCode === 'expired' || errorCode === 'cancelled';
    if (isStatusCode && canTransition(this.fields.status, errorCode)) return errorCode;
    const { doneCount, fileCount } = this.itemList.totals;
    if (errorCode === null && doneCount === fileCount) return 'completed';
    return doneCount > 0 ? 'partial' : 'failed';
  }

  /** Without this, the last speed would stay on the screen while no byte moves. */
  private scheduleSpeedRefresh(): void {
    this.speedRefreshTimer = this.adapters.clock.startTimer(SPEED_REFRESH_INTERVAL_MS, () => {
      this.publisher.schedulePublish();
      this.scheduleSpeedRefresh();
    });
  }
}
