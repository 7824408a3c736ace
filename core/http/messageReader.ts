import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';

import type { Connection } from '../interfaces/transport';
import { MAX_HEAD_BYTES } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { viewAsBuffer } from '../support/bytes';

const LINE_FEED = 0x0a;

export interface MessageHead {
  /** Empty in a response, like `target`. */
  method: string;
  target: string;
  /** Zero in a request. */
  statusCode: number;
  /** Keyed by lower-case name. */
  headers: Map<string, string>;
  /** `null` for a chunked body, and for a response that states no length. */
  contentLength: number | null;
  shouldKeepAlive: boolean;
}

interface Message {
  head: MessageHead;
  bodyChunks: Uint8Array[];
  bodyByteCount: number;
  isComplete: boolean;
}

function getContentLength(headers: MessageHead['headers'], isResponse: boolean): number | null {
  if (headers.get('transfer-encoding')?.toLowerCase() === 'chunked') return null;
  if (headers.has('content-length')) return Number(headers.get('content-length'));
  return isResponse ? null : 0;
}

function createHead(info: Parameters<OnHeadersCompleteParser>[0]): MessageHead {
  const headers = new Map<string, string>();
  for (let index = 0; index < info.headers.length; index += 2) {
    headers.set(String(info.headers[index]).toLowerCase(), String(info.headers[index + 1]));
  }
  return {
    method: HTTPParser.methods[info.method] ?? '',
    target: info.url ?? '',
    statusCode: info.statusCode ?? 0,
    headers,
    contentLength: getContentLength(headers, info.statusCode !== undefined),
    shouldKeepAlive: info.shouldKeepAlive,
  };
}

/**
 * Reads HTTP/1.1 messages from a connection, on demand. Rejects with `connection_lost` when the
 * connection closes, `invalid_request` for bad framing and `request_too_large` for a long head.
 */
export class MessageReader {
  private readonly parser: InstanceType<typeof HTTPParser>;
  private unparsedChunks: ReturnType<typeof viewAsBuffer>[] = [];
  private chunkOffset = 0;
  /** The bytes parsed since the last head, body byte or message end. */
  private framingByteCount = 0;
  private readonly unreadMessages: Message[] = [];
  /** The message whose body the parser is in; `null` while it is in a head. */
  private parsingMessage: Message | null = null;
  private currentMessage: Message | null = null;

  constructor(
    private readonly connection: Pick<Connection, 'read'>,
    messageType: 'REQUEST' | 'RESPONSE',
  ) {
    // The parser's own limit counts body bytes as header bytes; `parseSlice` enforces ours.
    HTTPParser.maxHeaderSize = Infinity;
    this.parser = new HTTPParser(messageType);
    this.parser[HTTPParser.kOnHeadersComplete] = (info) => this.startMessage(createHead(info));
    this.parser[HTTPParser.kOnBody] = (chunk: Uint8Array) => this.appendBody(chunk);
    this.parser[HTTPParser.kOnMessageComplete] = () => this.completeMessage();
  }

  /** The body of the previous message must have been read to its end. */
  async readHead(): Promise<MessageHead> {
    let message = this.unreadMessages.shift();
    while (!message) {
      if (this.unparsedChunks.length === 0) await this.receiveChunks();
      this.parseSlice();
      message = this.unreadMessages.shift();
    }
    this.currentMessage = message;
    return message.head;
  }

  hasUnreadBody(): boolean {
    const message = this.currentMessage;
    return message !== null && (!message.isComplete || message.bodyChunks.length > 0);
  }

  /** Returns the body bytes that have arrived, and waits if there are none and more are due. */
  async readBodyChunks(): Promise<Uint8Array[]> {
    const message = this.currentMessage;
    if (!message) return [];
    while (!message.isComplete) {
      if (this.unparsedChunks.length > 0) this.parseSlice();
      else if (message.bodyChunks.length > 0) break;
      else await this.receiveChunks();
    }
    return message.bodyChunks.splice(0);
  }

  private async receiveChunks(): Promise<void> {
    const chunks = await this.connection.read();
    if (chunks) this.unparsedChunks = chunks.map(viewAsBuffer);
    else this.finishStream();
  }

  /** The end of the stream completes a response that has neither a length nor chunks. */
  private finishStream(): void {
    const message = this.parsingMessage;
    this.parser.finish();
    if (!message?.isComplete) throw new SidehopError('connection_lost', 'The connection closed');
  }

  private parseSlice(): void {
    const chunk = this.unparsedChunks[0];
    if (!chunk) return;
    const sliceLength = Math.min(chunk.length - this.chunkOffset, this.getSliceLimit(chunk));
    const isInSizedBody = typeof this.parsingMessage?.head.contentLength === 'number';
    if (!isInSizedBody) this.framingByteCount += sliceLength;
    if (this.framingByteCount > MAX_HEAD_BYTES) {
      throw new SidehopError('request_too_large', `The head exceeds ${MAX_HEAD_BYTES} bytes`);
    }
    const result = this.parser.execute(chunk, this.chunkOffset, sliceLength);
    if (typeof result !== 'number') {
      throw new SidehopError('invalid_request', 'Malformed HTTP framing', { cause: result });
    }
    this.chunkOffset += result;
    if (this.chunkOffset === chunk.length) {
      this.unparsedChunks.shift();
      this.chunkOffset = 0;
    }
  }

  /** Slices end with a head's line or a sized body, so that a head's bytes are counted exactly. */
  private getSliceLimit(chunk: Uint8Array): number {
    if (!this.parsingMessage) {
      const lineFeedIndex = chunk.indexOf(LINE_FEED, this.chunkOffset);
      return lineFeedIndex === -1 ? Infinity : lineFeedIndex + 1 - this.chunkOffset;
    }
    const { head, bodyByteCount } = this.parsingMessage;
    return head.contentLength === null ? MAX_HEAD_BYTES / 2 : head.contentLength - bodyByteCount;
  }

  private startMessage(head: MessageHead): void {
    this.framingByteCount = 0;
    this.parsingMessage = { head, bodyChunks: [], bodyByteCount: 0, isComplete: false };
    this.unreadMessages.push(this.parsingMessage);
  }

  private appendBody(chunk: Uint8Array): void {
    if (!this.parsingMessage) return;
    this.framingByteCount = 0;
    this.parsingMessage.bodyChunks.push(chunk);
    this.parsingMessage.bodyByteCount += chunk.length;
  }

  private completeMessage(): void {
    if (!this.parsingMessage) return;
    this.framingByteCount = 0;
    this.parsingMessage.isComplete = true;
    this.parsingMessage = null;
  }
}
