import type { DeviceProfile } from '../identity/types';
import { getErrorCode, SidehopError } from '../protocol/errors';
import type { EngineContext } from './context';

/** Runs the start-up sequence, publishes `startup`, and holds commands back until it is ready. */
export class Startup {
  private attempt: Promise<void>;
  private isShutDown = false;

  constructor(
    private readonly context: EngineContext,
    private readonly runSequence: () => Promise<DeviceProfile>,
  ) {
    this.attempt = this.runAttempt();
  }

  /** Resolves whatever the outcome, which the state shows. */
  retryStartup(): Promise<void> {
    const { store } = this.context;
    if (store.getState().startup.status === 'failed' && !this.isShutDown) {
      this.attempt = this.runAttempt();
      store.update({ startup: { status: 'loading' } });
    }
    return this.attempt;
  }

  async waitUntilReady(): Promise<void> {
    await this.attempt;
    const status = this.isShutDown ? 'shutDown' : this.context.store.getState().startup.status;
    if (status !== 'ready') throw new SidehopError('engine_unavailable', `Status is ${status}`);
  }

  /** Refuses every later command. Does not wait for start-up, which a keychain prompt can block. */
  markShutDown(): void {
    this.isShutDown = true;
  }

  private async runAttempt(): Promise<void> {
    const { store, reportError } = this.context;
    try {
      const profile = await this.runSequence();
      if (!this.isShutDown) store.update({ profile, startup: { status: 'ready' } });
    } catch (error) {
      if (this.isShutDown) return;
      if (!(error instanceof SidehopError)) reportError(error);
      store.update({ startup: { status: 'failed', errorCode: getErrorCode(error) } });
    }
  }
}
