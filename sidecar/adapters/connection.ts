import { setImmediate } from 'node:timers/promises';
import type { TLSSocket } from 'node:tls';

import { type Connection, MIB, ReadQueue, SidehopError } from '@sidehop/core';

const MAX_UNREAD_BYTES = 2 * MIB;
const LINGER_TIMEOUT_MS = 1000;

export function createConnection(socket: TLSSocket): Connection {
  const readQueue = new ReadQueue();
  socket.setNoDelay(true);
  socket.on('data', (chunk: Buffer) => {
    readQueue.push(chunk);
    if (readQueue.byteCount >= MAX_UNREAD_BYTES) socket.pause();
  });
  socket.on('end', () => readQueue.end());
  socket.on('close', () => readQueue.end());
  socket.on('error', () => socket.destroy());

  return {
    async read() {
      // Node emits one chunk per 16 KiB TLS record. Waiting for the end of the event loop's poll
      // phase returns them in batches.
      await setImmediate();
      const chunks = await readQueue.read();
      socket.resume();
      return chunks;
    },
    write: (chunks) => writeChunks(socket, chunks),
    close() {
      readQueue.discard();
      closeSocket(socket);
    },
  };
}

function writeChunks(socket: TLSSocket, chunks: Uint8Array[]): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsLost = (cause?: unknown) =>
      reject(new SidehopError('connection_lost', 'The socket closed before a write', { cause }));
    if (!socket.writable) return rejectAsLost();

    socket.once('close', rejectAsLost);
    socket.cork();
    for (const chunk of chunks.slice(0, -1)) socket.write(chunk);
    socket.write(chunks.at(-1) ?? '', (error) => {
      socket.off('close', rejectAsLost);
      // Node can report a write that `destroy` interrupted as successful.
      if (error || socket.destroyed) rejectAsLost(error);
      else resolve();
    });
    socket.uncork();
  });
}

/**
 * Destroying a socket with unread input sends a TCP reset, which can make the peer discard the
 * last response. After a completed write, input is therefore drained until the peer closes too.
 */
function closeSocket(socket: TLSSocket): void {
  if (socket.destroyed || socket.bytesWritten === 0 || socket.writableLength > 0) {
    socket.destroy();
    return;
  }
  const timeout = setTimeout(() => socket.destroy(), LINGER_TIMEOUT_MS).unref();
  socket.once('close', () => clearTimeout(timeout));
  socket.end().resume().unref();
}
