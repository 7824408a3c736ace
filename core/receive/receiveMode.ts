import type { TransferContext } from '../engine/context';
import { HttpServer } from '../http/httpServer';
import type { Timer } from '../interfaces/clock';
import type { Listener } from '../interfaces/transport';
import { SidehopError } from '../protocol/errors';
import { Mutex } from '../support/async';
import { ApiHandler } from './apiHandler';
import type { SessionRegistry } from './sessionRegistry';
import type { StopReason } from './types';

const MAX_PORT = 65535;
const PORT_ATTEMPT_COUNT = 20;
/** After receive mode is turned off, a sender has this long to read its session's result. */
const RESULT_GRACE_PERIOD_MS = 2000;

/** Turns the server on and off, and follows the network. */
export class ReceiveMode {
  private readonly server: HttpServer;
  private readonly mutex = new Mutex();
  private listener: Listener | null = null;
  private graceTimer: Timer | null = null;
  private previousIps: string[] = [];

  constructor(
    private readonly context: TransferContext,
    private readonly registry: SessionRegistry,
  ) {
    this.server = new HttpServer(new ApiHandler(context, registry), context.adapters.clock);
    context.store.subscribe(({ localIps }) => {
      if (localIps)
        this.mutex.runExclusive(() => this.followNetwork(localIps)).catch(context.reportError);
    });
  }

  startReceiving(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isOn()) return;
      const [ip] = this.context.store.getState().localIps;
      if (!ip) throw new SidehopError('no_network', 'localIps is empty');
      await this.context.openDownloadRoot();
      await this.openListener(ip, this.context.store.getState().settings.port);
    });
  }

  stopReceiving(): Promise<void> {
    return this.mutex.runExclusive(() => this.turnOff('user'));
  }

  restartListener(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { receiver } = this.context.store.getState();
      if (receiver.status === 'off') return;
      try {
        await this.openListener(receiver.ip, receiver.port);
      } catch (error) {
        await this.turnOff('listenFailed');
        throw error;
      }
    });
  }

  shutDown(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.turnOff('user');
      await this.closeServer();
    });
  }

  private isOn(): boolean {
    return this.context.store.getState().receiver.status === 'on';
  }

  /** Moving straight to another network counts as leaving: the user chose to be visible on this one. */
  private async followNetwork(localIps: string[]): Promise<void> {
    const hasKeptAddress = localIps.some((ip) => this.previousIps.includes(ip));
    this.previousIps = localIps;
    const { receiver } = this.context.store.getState();
    if (receiver.status === 'off') return;
    const [ip] = localIps;
    if (!ip || !hasKeptAddress) await this.turnOff('networkLost');
    else if (ip !== receiver.ip) this.context.store.update({ receiver: { ...receiver, ip } });
  }

  private async openListener(ip: string, firstPort: number): Promise<void> {
    await this.closeListener();
    const { certPem, privateKeyPem } = this.context.getIdentity();
    const lastPort = Math.min(firstPort + PORT_ATTEMPT_COUNT - 1, MAX_PORT);
    for (let port = firstPort; port <= lastPort; port += 1) {
      this.listener = await this.context.adapters.transport.listen({
        port,
        credentials: { certPem, privateKeyPem },
        onConnection: (connection, remoteIp) => this.server.acceptConnection(connection, remoteIp),
      });
      if (this.listener) return this.context.store.update({ receiver: { status: 'on', ip, port } });
    }
    throw new SidehopError('listen_failed', `Ports ${firstPort} to ${lastPort} are all taken`);
  }

  private async turnOff(stopReason: StopReason): Promise<void> {
    if (!this.isOn()) return;
    this.context.store.update({ receiver: { status: 'off', stopReason } });
    const session = this.registry.currentSession;
    if (session && stopReason === 'user') {
      await session.cancelSession('local');
      this.graceTimer = this.context.adapters.clock.startTimer(RESULT_GRACE_PERIOD_MS, () => {
        this.mutex.runExclusive(() => this.closeServer()).catch(this.context.reportError);
      });
    } else {
      await session?.endSession('connection_lost');
      await this.closeServer();
    }
  }

  private async closeServer(): Promise<void> {
    if (this.isOn()) return;
    await this.closeListener();
    this.server.closeConnections();
  }

  private async closeListener(): Promise<void> {
    this.graceTimer?.cancel();
    await this.listener?.close();
    this.listener = null;
  }
}
