import { setTimeout } from 'node:timers';
import type { TLSSocket } from 'node:tls';

import { Platform } from 'react-native';

import { emitDeviceEvent } from './deviceEvents';

export const READ_WINDOW_BYTES = 4 * 1024 * 1024;
const READ_BATCH_BYTES = 512 * 1024;
const READ_BATCH_DELAY_MS = 4;

const isAndroid = Platform.OS === 'android';

/** The patched `TcpSocketClient` of react-native-tcp-socket, in Java and in Objective-C. */
export class FakeTcpSocketClient {
  private batch: Buffer[] = [];
  private batchBytes = 0;
  private isDestroyed = false;
  unacknowledgedBytes = 0;

  constructor(
    readonly id: number,
    readonly socket: TLSSocket,
    private readonly onRemove: () => void,
  ) {
    socket.on('data', (chunk) => this.appendChunk(chunk));
    socket.on('error', (error) => this.emitAfterData('error', { error: error.message }));
    // Android keeps a broken socket until JavaScript destroys it. iOS closes it, with no `end`.
    if (isAndroid) socket.on('end', () => this.emitAfterData('end'));
    else socket.on('end', () => this.destroy()).on('close', () => this.destroy());
  }

  describeConnection() {
    const { localAddress, localPort, remoteAddress, remotePort, remoteFamily } = this.socket;
    return { localAddress, localPort, remoteAddress, remotePort, remoteFamily };
  }

  write(bytes: Buffer, msgId: number) {
    // iOS reports neither an empty write nor a failed one.
    if (!isAndroid && bytes.length === 0) return;
    this.socket.write(bytes, (error) => {
      const hasFailed = error || this.socket.destroyed;
      if (!hasFailed) emitDeviceEvent('written', { id: this.id, msgId });
      else if (isAndroid) emitDeviceEvent('written', { id: this.id, msgId, err: 'Broken pipe' });
    });
  }

  acknowledgeRead(byteCount: number) {
    this.unacknowledgedBytes -= byteCount;
    if (this.unacknowledgedBytes < READ_WINDOW_BYTES) this.socket.resume();
  }

  destroy() {
    this.emitAfterData('close');
    this.isDestroyed = true;
    this.socket.destroy();
    this.onRemove();
  }

  private appendChunk(chunk: Buffer) {
    if (this.batchBytes === 0) setTimeout(() => this.flushBatch(), READ_BATCH_DELAY_MS);
    this.batch.push(chunk);
    this.batchBytes += chunk.length;
    this.unacknowledgedBytes += chunk.length;
    if (this.batchBytes >= READ_BATCH_BYTES) this.flushBatch();
    if (this.unacknowledgedBytes >= READ_WINDOW_BYTES) this.socket.pause();
  }

  private flushBatch() {
    if (this.batchBytes === 0) return;
    const data = Buffer.concat(this.batch.splice(0)).toString('base64');
    this.batchBytes = 0;
    emitDeviceEvent('data', { id: this.id, data });
  }

  private emitAfterData(name: string, body = {}) {
    if (this.isDestroyed) return;
    this.flushBatch();
    emitDeviceEvent(name, { id: this.id, ...body });
  }
}
