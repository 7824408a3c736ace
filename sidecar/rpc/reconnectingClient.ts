import {
  Condition,
  type EngineCommandName,
  SidehopError,
  systemClock,
  type Timer,
} from '@sidehop/core';

import { openRpcConnection, type RpcConnection } from './clientConnection';
import type { ClientEvents, RpcEndpoint } from './protocol';

const RETRY_DELAYS_MS = [100, 250, 500, 1000, 2000];
const CONNECT_TIMEOUT_MS = 20_000;
/** A shorter connection counts as a failed attempt, which bounds the restarts of a crash loop. */
const STABLE_CONNECTION_MS = 10_000;

interface ReconnectingClientOptions {
  getEndpoint: () => Promise<RpcEndpoint>;
  events: ClientEvents;
  /** Called when the last attempt has failed. */
  onUnavailable: () => void;
}

/** Keeps one connection to the engine, and replaces it when it breaks. */
export class ReconnectingClient {
  status: 'connecting' | 'connected' | 'closed' = 'closed';
  private readonly statusCondition = new Condition();
  private connection: RpcConnection | null = null;
  /** Increases when an attempt ends, so that its late callbacks are ignored. */
  private attemptId = 0;
  private failedAttemptCount = 0;
  private timer: Timer | null = null;

  constructor(private readonly options: ReconnectingClientOptions) {}

  connect(): void {
    this.failedAttemptCount = 0;
    this.setStatus('connecting');
    void this.startAttempt();
  }

  close(): void {
    this.endAttempt();
    this.setStatus('closed');
  }

  /** Rejects with `engine_unavailable` if no attempt succeeds. */
  async waitForConnection(): Promise<RpcConnection> {
    await this.statusCondition.waitUntil(() => this.status !== 'connecting');
    if (!this.connection) throw new SidehopError('engine_unavailable', 'Cannot reach the engine');
    return this.connection;
  }

  async runCommand(name: EngineCommandName, parameters: unknown[]): Promise<unknown> {
    return (await this.waitForConnection()).runCommand(name, parameters);
  }

  private async startAttempt(): Promise<void> {
    const { attemptId } = this;
    const failAttempt = () => {
      if (attemptId === this.attemptId) this.scheduleRetry();
    };
    this.restartTimer(CONNECT_TIMEOUT_MS, failAttempt);
    try {
      const endpoint = await this.options.getEndpoint();
      if (attemptId !== this.attemptId) return;
      this.connection = openRpcConnection(endpoint, this.createEvents(), failAttempt);
    } catch {
      failAttempt();
    }
  }

  private createEvents(): ClientEvents {
    const { events } = this.options;
    return {
      ...events,
      applySnapshot: (state) => {
        this.setStatus('connected');
        this.restartTimer(STABLE_CONNECTION_MS, () => (this.failedAttemptCount = 0));
        events.applySnapshot(state);
      },
    };
  }

  private scheduleRetry(): void {
    this.endAttempt();
    const delayMs = RETRY_DELAYS_MS[this.failedAttemptCount++];
    this.setStatus(delayMs === undefined ? 'closed' : 'connecting');
    if (delayMs === undefined) this.options.onUnavailable();
    else this.restartTimer(delayMs, () => void this.startAttempt());
  }

  private endAttempt(): void {
    this.attemptId++;
    this.timer?.cancel();
    this.connection?.close();
    this.connection = null;
  }

  private restartTimer(delayMs: number, callback: () => void): void {
    this.timer?.cancel();
    this.timer = systemClock.startTimer(delayMs, callback);
  }

  private setStatus(status: ReconnectingClient['status']): void {
    this.status = status;
    this.statusCondition.notifyAll();
  }
}
