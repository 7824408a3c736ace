import type { Clock } from '../interfaces/clock';
import { IDLE_TIMEOUT_MS, RECONNECT_INTERVAL_MS } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import type { StatusResponse } from '../protocol/schemas';
import type { AbortScope } from '../support/abortScope';
import { waitForDuration } from '../support/async';
import { IdleTimer } from '../support/idleTimer';
import type { RemoteSession } from './remoteSession';

export function isNetworkError(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'connection_lost' || errorCode === 'unreachable';
}

/** Reads the session's status through network failures, and gives up when the receiver is silent. */
export class StatusPoller {
  private readonly idleTimer: IdleTimer;

  constructor(
    private readonly clock: Clock,
    private readonly remoteSession: RemoteSession,
    private readonly scope: AbortScope,
  ) {
    this.idleTimer = new IdleTimer(clock, IDLE_TIMEOUT_MS, () =>
      scope.abort(new SidehopError('connection_lost', `No progress for ${IDLE_TIMEOUT_MS} ms`)),
    );
  }

  async fetchStatus(): Promise<StatusResponse> {
    while (true) {
      this.scope.throwIfAborted();
      try {
        const status = await this.scope.waitFor(this.remoteSession.fetchStatus());
        this.recordProgress();
        return status;
      } catch (error) {
        this.scope.throwIfAborted();
        if (!isNetworkError(error)) throw error;
        await this.waitForInterval(RECONNECT_INTERVAL_MS);
      }
    }
  }

  waitForInterval(durationMs: number): Promise<void> {
    return this.scope.waitFor(waitForDuration(this.clock, durationMs));
  }

  recordProgress(): void {
    this.idleTimer.restart();
  }

  stop(): void {
    this.idleTimer.stop();
  }
}
