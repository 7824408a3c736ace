import { type ClientAdapters, HttpClient } from '../http/httpClient';
import type { Address } from '../interfaces/transport';
import { CONNECT_TIMEOUT_MS } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { exchangeJson, type JsonExchange } from '../protocol/jsonExchange';
import { Mutex } from '../support/async';
import { IdleTimer } from '../support/idleTimer';

/** Opens connections to one receiver, and checks its certificate on each before writing a byte. */
export class PeerClient {
  private readonly mutex = new Mutex();
  private connection: HttpClient | null = null;
  private isClosed = false;

  constructor(
    private readonly adapters: ClientAdapters,
    private readonly peer: Address & { fingerprint: string },
  ) {}

  /** Requests run in order on one keep-alive connection. `timeoutMs` limits the time without a byte. */
  sendRequest<Result>(exchange: JsonExchange<Result>, timeoutMs: number): Promise<Result> {
    return this.runOnConnection(async (connection) => {
      const idleTimer = new IdleTimer(this.adapters.clock, timeoutMs, () => connection.close());
      connection.onProgress = () => idleTimer.restart();
      try {
        return await exchangeJson(connection, exchange);
      } finally {
        idleTimer.stop();
        if (!connection.isReusable) this.dropConnection();
      }
    });
  }

  /** Hands the connection to the caller, who must close it. The next request opens another. */
  takeConnection(): Promise<HttpClient> {
    return this.runOnConnection((connection) => {
      this.connection = null;
      return Promise.resolve(connection);
    });
  }

  dropConnection(): void {
    this.connection?.close();
    this.connection = null;
  }

  close(): void {
    this.isClosed = true;
    this.dropConnection();
  }

  private runOnConnection<Result>(
    task: (connection: HttpClient) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await task(this.connection ?? (await this.openConnection()));
      } catch (error) {
        this.dropConnection();
        throw error;
      }
    });
  }

  private async openConnection(): Promise<HttpClient> {
    if (this.isClosed) throw new SidehopError('connection_lost', 'The client is closed');
    const connection = new HttpClient(this.adapters, this.peer);
    this.connection = connection;
    const timer = this.adapters.clock.startTimer(CONNECT_TIMEOUT_MS, () => connection.close());
    const fingerprint = await connection.getPeerFingerprint().finally(() => timer.cancel());
    if (fingerprint !== this.peer.fingerprint) {
      throw new SidehopError('identity_mismatch', 'The certificate differs from the pinned one');
    }
    return connection;
  }
}
