export interface Address {
  /** IPv4 in dotted decimal, never in the `::ffff:` form. */
  ip: string;
  port: number;
}

export interface TlsCredentials {
  certPem: string;
  privateKeyPem: string;
}

/**
 * One TLS stream, with backpressure in both directions. At most one `read` and one `write` are
 * pending at a time.
 */
export interface Connection {
  /**
   * Resolves with the chunks that arrived since the previous call, and waits if there are none.
   * Resolves with `null` once the stream has closed, for any reason, and everything that arrived
   * before has been returned. The caller owns the chunks. The adapter stops reading from the
   * network while a few MiB are unread.
   */
  read(): Promise<Uint8Array[] | null>;
  /**
   * Resolves once the operating system has accepted `chunks`; the caller may then reuse their
   * memory. Rejects with `connection_lost` if the stream closes first.
   */
  write(chunks: Uint8Array[]): Promise<void>;
  /**
   * Closes at once, discards unread chunks and settles a pending `read` or `write`. Bytes of
   * resolved writes are still delivered. Idempotent.
   */
  close(): void;
}

export interface ClientConnection extends Connection {
  /**
   * Resolves after the handshake with the SHA-256 of the server certificate's DER, in lower-case
   * hex. Rejects with `unreachable` if connecting or the handshake fails, if the server presents
   * no certificate, or if `close` is called first.
   */
  getPeerFingerprint(): Promise<string>;
}

export interface ListenOptions {
  port: number;
  credentials: TlsCredentials;
  /**
   * Called as early as the platform allows, before the handshake where possible, so that the
   * engine's connection limits and timeouts cover the handshake too.
   */
  onConnection: (connection: Connection, remoteIp: string) => void;
}

export interface Listener {
  /** Stops accepting and frees the port. Accepted connections stay open. */
  close(): Promise<void>;
}

/** TLS 1.2 or later. Adapters verify no certificate and apply no timeout: the engine does both. */
export interface Transport {
  /**
   * Listens on every IPv4 interface. Resolves with `null` if the port is taken, and rejects with
   * `listen_failed` for any other failure.
   */
  listen(options: ListenOptions): Promise<Listener | null>;
  /** Returns at once, so that the caller can `close` an attempt that takes too long. */
  connect(address: Address): ClientConnection;
}
