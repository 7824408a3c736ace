import type { Timer } from '../interfaces/clock';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import { MAX_PIN_ATTEMPT_COUNT, PIN_LIFETIME_MS } from '../protocol/constants';
import { Refusal } from '../protocol/refusal';
import type { StatusResponse } from '../protocol/schemas';
import type { Transfer } from '../transfer/transfer';
import { PinGuard } from './pinGuard';

/** An accepted session until its PIN is verified: `awaitingPin`, `locked` and `expired`. */
export class PinStage {
  private readonly guard: PinGuard;
  private readonly expiryTimer: Timer;
  private lockoutTimer: Timer | null = null;

  constructor(
    private readonly adapters: Pick<EngineAdapters, 'clock' | 'cryptoProvider'>,
    private readonly transfer: Transfer,
    pin: string,
  ) {
    const { clock, cryptoProvider } = adapters;
    this.guard = new PinGuard(cryptoProvider, pin);
    this.expiryTimer = clock.startTimer(PIN_LIFETIME_MS, () => this.expirePin());
    transfer.updateFields({
      status: 'awaitingPin',
      pinExpiresAt: clock.getTime() + PIN_LIFETIME_MS,
    });
  }

  /** Throws the refusal unless `pin` is correct. A running transfer neither expires nor locks. */
  assertPin(pin: string): void {
    const isAwaitingPin = this.transfer.hasStatus('awaitingPin', 'locked');
    // Timers do not run while the device sleeps.
    if (isAwaitingPin && this.getRemainingMs(this.transfer.fields.pinExpiresAt) === 0) {
      this.expirePin();
      throw new Refusal('expired');
    }
    this.assertNotLocked();
    if (this.guard.checkPin(pin)) return;

    const remainingAttemptCount = this.guard.getRemainingAttemptCount();
    if (isAwaitingPin && remainingAttemptCount === 0) this.startLockout();
    else if (isAwaitingPin) this.transfer.updateFields({ remainingAttemptCount });
    this.assertNotLocked();
    throw new Refusal('wrong_pin', { remainingAttemptCount });
  }

  getStatusResponse(): StatusResponse {
    const { pinExpiresAt, remainingAttemptCount, lockoutUntil } = this.transfer.fields;
    return {
      status: 'accepted',
      pinExpiresInMs: this.getRemainingMs(pinExpiresAt),
      remainingAttemptCount,
      lockoutRemainingMs: this.getRemainingMs(lockoutUntil),
    };
  }

  stopTimers(): void {
    this.expiryTimer.cancel();
    this.lockoutTimer?.cancel();
  }

  private assertNotLocked(): void {
    if (!this.transfer.hasStatus('locked')) return;
    const lockoutRemainingMs = this.getRemainingMs(this.transfer.fields.lockoutUntil);
    throw new Refusal('locked', { lockoutRemainingMs });
  }

  private startLockout(): void {
    const { clock } = this.adapters;
    const durationMs = this.guard.startLockout();
    this.lockoutTimer = clock.startTimer(durationMs, () => this.endLockout());
    this.transfer.updateFields({
      status: 'locked',
      remainingAttemptCount: 0,
      lockoutUntil: clock.getTime() + durationMs,
    });
  }

  private endLockout(): void {
    this.guard.endLockout();
    this.transfer.updateFields({
      status: 'awaitingPin',
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT,
      lockoutUntil: null,
    });
  }

  private expirePin(): void {
    this.stopTimers();
    this.transfer.endSession('expired');
  }

  private getRemainingMs(deadline: number | null): number {
    return deadline === null ? 0 : Math.max(0, deadline - this.adapters.clock.getTime());
  }
}
