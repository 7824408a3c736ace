import type { EngineAdapters } from '../interfaces/engineAdapters';
import type { Address, ClientConnection } from '../interfaces/transport';
import { CHUNK_BYTES } from '../protocol/constants';
import { convertToBytes, splitChunks } from '../support/bytes';
import { discardBody, readBodyText } from './body';
import { MessageReader } from './messageReader';

const MIN_WRITE_BYTES = 32 * 1024;
const SLOW_WRITE_MS = 500;
const MIN_FINAL_STATUS_CODE = 200;

export type ClientAdapters = Pick<EngineAdapters, 'transport' | 'clock'>;

/** One client connection. Writing requests and reading responses are independent, for pipelining. */
export class HttpClient {
  /** Called whenever bytes have been written or read. */
  onProgress: (() => void) | null = null;
  /** False once the server has said that it closes the connection. */
  isReusable = true;
  private readonly connection: ClientConnection;
  private readonly reader: MessageReader;
  private writeByteLimit = MIN_WRITE_BYTES;

  constructor(
    private readonly adapters: ClientAdapters,
    private readonly address: Address,
  ) {
    this.connection = adapters.transport.connect({ ip: address.ip, port: address.port });
    this.reader = new MessageReader(this.connection, 'RESPONSE');
  }

  getPeerFingerprint(): Promise<string> {
    return this.connection.getPeerFingerprint();
  }

  /** `target` must already be percent-encoded. */
  encodeHead(method: string, target: string, contentLength: number): Uint8Array {
    const { ip, port } = this.address;
    const contentTypeLine = method === 'POST' ? 'Content-Type: application/json\r\n' : '';
    return convertToBytes(
      `${method} ${target} HTTP/1.1\r\nHost: ${ip}:${port}\r\n` +
        `${contentTypeLine}Content-Length: ${contentLength}\r\n\r\n`,
      'latin1',
    );
  }

  /**
   * A resolved write is the only sign of progress, so writes shrink on a slow link, where a whole
   * chunk would take long enough to look like a stall.
   */
  async writeChunks(chunks: Uint8Array[]): Promise<void> {
    const { clock } = this.adapters;
    let remainingChunks = chunks;
    while (remainingChunks.length > 0) {
      const [head, tail] = splitChunks(remainingChunks, this.writeByteLimit);
      const startedAt = clock.getMonotonicTime();
      await this.connection.write(head);
      const isSlow = clock.getMonotonicTime() - startedAt > SLOW_WRITE_MS;
      if (isSlow) this.writeByteLimit = MIN_WRITE_BYTES;
      else if (tail.length > 0 && this.writeByteLimit <= CHUNK_BYTES) this.writeByteLimit *= 2;
      remainingChunks = tail;
      this.onProgress?.();
    }
  }

  /** Skips interim responses, such as `100 Continue`. */
  async readStatusCode(): Promise<number> {
    let head = await this.reader.readHead();
    while (head.statusCode < MIN_FINAL_STATUS_CODE) {
      await this.discardBody();
      head = await this.reader.readHead();
    }
    this.isReusable = head.shouldKeepAlive;
    this.onProgress?.();
    return head.statusCode;
  }

  readBodyText(maxBytes: number): Promise<string> {
    return readBodyText(this.reader, maxBytes, () => this.onProgress?.());
  }

  discardBody(): Promise<void> {
    return discardBody(this.reader);
  }

  close(): void {
    this.connection.close();
  }
}
