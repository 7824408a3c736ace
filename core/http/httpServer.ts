import type { Clock } from '../interfaces/clock';
import type { Connection } from '../interfaces/transport';
import { MAX_CONNECTION_COUNT, MAX_CONNECTION_COUNT_PER_ADDRESS } from '../protocol/constants';
import type { RequestHandler } from './request';
import { ServerConnection } from './serverConnection';

/** Serves accepted connections, within the connection limits. */
export class HttpServer {
  /** Oldest first. */
  private readonly connections = new Set<ServerConnection>();

  constructor(
    private readonly handler: RequestHandler,
    private readonly clock: Clock,
  ) {}

  acceptConnection(connection: Connection, remoteIp: string): void {
    if (!this.reserveCapacity(remoteIp)) return connection.close();
    const serverConnection: ServerConnection = new ServerConnection(
      connection,
      remoteIp,
      this.handler,
      this.clock,
      () => this.connections.delete(serverConnection),
    );
    this.connections.add(serverConnection);
    void serverConnection.serveRequests();
  }

  closeConnections(): void {
    for (const connection of this.connections) connection.close();
  }

  /** At a limit the oldest evictable connection closes, so silent clients cannot lock out a sender. */
  private reserveCapacity(remoteIp: string): boolean {
    const allConnections = [...this.connections];
    const addressConnections = allConnections.filter((other) => other.remoteIp === remoteIp);
    const isAddressAtLimit = addressConnections.length >= MAX_CONNECTION_COUNT_PER_ADDRESS;
    if (!isAddressAtLimit && allConnections.length < MAX_CONNECTION_COUNT) return true;
    const candidates = isAddressAtLimit ? addressConnections : allConnections;
    const evictedConnection = candidates.find((candidate) => candidate.isEvictable());
    evictedConnection?.close();
    return evictedConnection !== undefined;
  }
}
