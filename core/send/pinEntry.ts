import type { Clock } from '../interfaces/clock';
import { STATUS_POLL_INTERVAL_MS } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import { pinSchema, type StatusResponse } from '../protocol/schemas';
import { parseValue } from '../protocol/validation';
import { Condition } from '../support/async';
import type { Transfer } from '../transfer/transfer';
import type { RemoteSession } from './remoteSession';
import type { StatusPoller } from './statusPoller';

/** The sender from its request to the correct PIN: `pending`, `awaitingPin` and `locked`. */
export class PinEntry {
  private readonly verification = new Condition();
  private hasSubmittedPin = false;

  constructor(
    private readonly clock: Clock,
    private readonly transfer: Transfer,
    private readonly remoteSession: RemoteSession,
  ) {}

  /** Rejects when the receiver declines or cancels, or the PIN expires. */
  waitUntilVerified(poller: StatusPoller): Promise<void> {
    return Promise.race([
      this.pollStatus(poller),
      this.verification.waitUntil(() => this.isVerified()),
    ]);
  }

  async submitPin(pinText: string): Promise<void> {
    const pin = parseValue(pinSchema, pinText.replace(/\s/g, ''), 'invalid_argument');
    this.hasSubmittedPin = true;
    try {
      const skippedIds = new Set(await this.remoteSession.verifyPin(pin));
      this.startTransferring((id) => !skippedIds.has(id));
    } catch (error) {
      if (error instanceof Refusal && (error.code === 'wrong_pin' || error.code === 'locked')) {
        this.applyAttempts(
          error.body.remainingAttemptCount ?? 0,
          error.body.lockoutRemainingMs ?? 0,
        );
      }
      throw error;
    }
  }

  private isVerified(): boolean {
    return this.transfer.fields.startedAt !== null;
  }

  private async pollStatus(poller: StatusPoller): Promise<void> {
    while (!this.isVerified()) {
      const response = await poller.fetchStatus();
      if (this.isVerified()) return;
      this.applyStatus(response);
      await poller.waitForInterval(STATUS_POLL_INTERVAL_MS);
    }
  }

  private applyStatus(response: StatusResponse): void {
    if (response.status === 'pending') return;
    if (response.status === 'accepted') {
      if (this.transfer.hasStatus('pending')) {
        const pinExpiresAt = this.clock.getTime() + response.pinExpiresInMs;
        this.transfer.updateFields({ status: 'awaitingPin', pinExpiresAt });
      }
      return this.applyAttempts(response.remainingAttemptCount, response.lockoutRemainingMs);
    }
    if (!this.hasSubmittedPin) {
      const message = `The status is ${response.status} before any PIN was submitted`;
      throw new SidehopError(response.sessionError ?? 'invalid_response', message);
    }
    // The receiver verified the PIN, and its response was lost.
    const acceptedIds = new Set(response.items.map((item) => item.id));
    this.startTransferring((id) => acceptedIds.has(id));
  }

  private applyAttempts(remainingAttemptCount: number, lockoutRemainingMs: number): void {
    if (!this.transfer.hasStatus('awaitingPin', 'locked')) return;
    const isLocked = remainingAttemptCount === 0 || lockoutRemainingMs > 0;
    const status = isLocked ? 'locked' : 'awaitingPin';
    const { fields } = this.transfer;
    if (status === fields.status && remainingAttemptCount === fields.remainingAttemptCount) return;
    const lockoutUntil = isLocked ? this.clock.getTime() + lockoutRemainingMs : null;
    this.transfer.updateFields({ status, remainingAttemptCount, lockoutUntil });
  }

  private startTransferring(isAccepted: (fileId: string) => boolean): void {
    if (!this.transfer.hasStatus('awaitingPin', 'locked')) return;
    const { itemList } = this.transfer;
    for (const item of itemList.items) itemList.setItemSelected(item, isAccepted(item.id));
    this.transfer.startTransferring();
    this.verification.notifyAll();
  }
}
