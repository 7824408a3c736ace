import {
  concatenateChunks,
  type Connection,
  countBytes,
  ReadQueue,
  SidehopError,
} from '@sidehop/core';
import type TcpSocket from 'react-native-tcp-socket';

const LINGER_TIMEOUT_MS = 250;

export class SocketConnection implements Connection {
  protected readonly socket: TcpSocket.TLSSocket;
  private readonly readQueue = new ReadQueue();
  private isClosed = false;
  private rejectPendingWrite: (() => void) | null = null;

  constructor(socket: TcpSocket.TLSSocket) {
    this.socket = socket;
    // A TLS server does not pass its options on to the sockets that it accepts.
    socket.setNoDelay(true);
    socket.on('data', (chunk) => this.handleChunk(chunk as Uint8Array));
    // Android emits `end` or `error` before `close`, and iOS can emit `close` alone.
    socket.on('end', () => {
      socket.destroy();
      this.handleClose();
    });
    socket.on('error', () => this.handleClose());
    socket.on('close', () => this.handleClose());
  }

  async read(): Promise<Uint8Array[] | null> {
    const chunks = await this.readQueue.read();
    if (chunks) this.socket.acknowledgeRead(countBytes(chunks));
    return chunks;
  }

  write(chunks: Uint8Array[]): Promise<void> {
    return new Promise((resolve, reject) => {
      const rejectAsLost = (cause?: Error) =>
        reject(new SidehopError('connection_lost', 'The socket closed during a write', { cause }));
      if (this.isClosed) return rejectAsLost();
      const bytes = joinChunks(chunks);
      // iOS never calls back for an empty write, nor for one that fails.
      if (bytes.length === 0) return resolve();
      this.rejectPendingWrite = rejectAsLost;
      this.socket.write(bytes, undefined, (error) => {
        this.rejectPendingWrite = null;
        if (error) rejectAsLost(error);
        else resolve();
      });
    });
  }

  close(): void {
    this.socket.acknowledgeRead(this.readQueue.byteCount);
    this.readQueue.discard();
    if (this.isClosed) return;
    // Closing a socket with unread input sends a TCP reset, which can make the peer discard the
    // last response. After a completed write, input is therefore drained for a moment first.
    const shouldLinger = this.socket.bytesWritten > 0 && this.rejectPendingWrite === null;
    if (shouldLinger) setTimeout(() => this.socket.destroy(), LINGER_TIMEOUT_MS);
    else this.socket.destroy();
    this.handleClose();
  }

  protected handleClose(): void {
    this.isClosed = true;
    this.readQueue.end();
    this.rejectPendingWrite?.();
  }

  private handleChunk(chunk: Uint8Array): void {
    if (this.isClosed) this.socket.acknowledgeRead(chunk.length);
    else this.readQueue.push(chunk);
  }
}

/** One copy costs less than a native call for each chunk. */
function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const [firstChunk] = chunks;
  return firstChunk && chunks.length === 1 ? firstChunk : concatenateChunks(chunks);
}
