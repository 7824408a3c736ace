import type { Clock } from '../interfaces/clock';
import type { Connection } from '../interfaces/transport';
import { CHUNK_BYTES, HEAD_TIMEOUT_MS } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import { IdleTimer } from '../support/idleTimer';
import { discardBody } from './body';
import { type MessageHead, MessageReader } from './messageReader';
import {
  type HandlerResult,
  type HttpRequest,
  parseTarget,
  type RequestConnection,
  type RequestHandler,
} from './request';
import { CONTINUE_RESPONSE_CHUNKS, encodeResponse, type HttpResponse } from './response';
import { ResponseQueue } from './responseQueue';

const MAX_PENDING_RESPONSE_COUNT = 1024;
const LINGER_TIMEOUT_MS = 1000;
const HEAD_TOO_LARGE_STATUS_CODE = 431;

/** Serves the requests of one client connection, with keep-alive and pipelining. */
export class ServerConnection implements RequestConnection {
  isEvictable = () => true;
  private isWaitingForClient = true;
  private isClosed = false;
  private readonly reader: MessageReader;
  private readonly responses: ResponseQueue;
  private readonly idleTimer: IdleTimer;

  constructor(
    private readonly connection: Connection,
    readonly remoteIp: string,
    private readonly handler: RequestHandler,
    private readonly clock: Clock,
    private readonly onClose: () => void,
  ) {
    this.reader = new MessageReader(connection, 'REQUEST');
    this.idleTimer = new IdleTimer(clock, HEAD_TIMEOUT_MS, () => this.handleTimeout());
    this.responses = new ResponseQueue(connection, () => this.idleTimer.restart());
  }

  async serveRequests(): Promise<void> {
    try {
      while (!this.isClosed) await this.serveRequest(await this.reader.readHead());
    } catch (error) {
      await this.refuseHead(error);
    } finally {
      this.close();
    }
  }

  protectUntil(isEvictable: () => boolean): void {
    this.isEvictable = isEvictable;
  }

  close(): void {
    this.isClosed = true;
    this.idleTimer.stop();
    this.connection.close();
    this.onClose();
  }

  private async serveRequest(head: MessageHead): Promise<void> {
    this.idleTimer.restart();
    this.isEvictable = () => true;
    this.isWaitingForClient = false;
    let result: HandlerResult;
    try {
      result = await this.handler.handleRequest(this.createRequest(head));
    } catch (error) {
      if (getErrorCode(error) === 'connection_lost') return this.closeAfterResponses();
      result = this.handler.createErrorResponse(error);
    } finally {
      this.isWaitingForClient = true;
    }

    await ('deferredResponse' in result
      ? this.sendDeferredResponse(head, result.deferredResponse)
      : this.sendResponse(head, result));
  }

  /** A short refused body is skipped, so that the requests pipelined behind it still run. */
  private async sendResponse(head: MessageHead, response: HttpResponse): Promise<void> {
    const isSkippable =
      (head.contentLength ?? Infinity) <= CHUNK_BYTES && !head.headers.has('expect');
    const isBodyLeftUnread = this.reader.hasUnreadBody() && !isSkippable;
    const isLastResponse = !head.shouldKeepAlive || isBodyLeftUnread;
    await this.responses.writeResponse(encodeResponse(response, isLastResponse));
    await (isBodyLeftUnread ? this.discardInput() : discardBody(this.reader));
    if (isLastResponse) this.close();
  }

  private sendDeferredResponse(head: MessageHead, response: Promise<HttpResponse>): Promise<void> {
    const fillSlot = this.responses.reserveSlot();
    const sendValue = (value: HttpResponse) =>
      fillSlot(encodeResponse(value, !head.shouldKeepAlive));
    response.then(sendValue, (error) => sendValue(this.handler.createErrorResponse(error)));
    return head.shouldKeepAlive
      ? this.responses.waitForPendingCount(MAX_PENDING_RESPONSE_COUNT)
      : this.closeAfterResponses();
  }

  private createRequest(head: MessageHead): HttpRequest {
    if (head.headers.has('transfer-encoding') && head.contentLength !== null) {
      throw new SidehopError('invalid_request', 'Transfer-Encoding must be "chunked"');
    }
    let isContinueDue = head.headers.get('expect')?.toLowerCase() === '100-continue';
    const { path, query } = parseTarget(head.target);
    return {
      method: head.method,
      path,
      query,
      contentLength: head.contentLength,
      connection: this,
      hasUnreadBody: () => this.reader.hasUnreadBody(),
      readBodyChunks: () => {
        if (isContinueDue) this.responses.reserveSlot()(CONTINUE_RESPONSE_CHUNKS);
        isContinueDue = false;
        return this.readBodyChunks();
      },
    };
  }

  private async readBodyChunks(): Promise<Uint8Array[]> {
    this.isWaitingForClient = true;
    this.idleTimer.restart();
    const chunks = await this.reader.readBodyChunks();
    this.isWaitingForClient = false;
    return chunks;
  }

  private async refuseHead(error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    if (errorCode === 'connection_lost') return this.closeAfterResponses();
    const response = this.handler.createErrorResponse(error);
    if (errorCode === 'request_too_large') response.statusCode = HEAD_TOO_LARGE_STATUS_CODE;
    await this.responses.writeResponse(encodeResponse(response, true));
    await this.discardInput();
  }

  private async closeAfterResponses(): Promise<void> {
    await this.responses.waitForPendingCount(0);
    this.close();
  }

  /** Closing with unread input sends a TCP reset, which can destroy a refusal before it is read. */
  private async discardInput(): Promise<void> {
    const lingerTimer = this.clock.startTimer(LINGER_TIMEOUT_MS, () => this.close());
    while (await this.connection.read());
    lingerTimer.cancel();
  }

  private handleTimeout(): void {
    if (this.isWaitingForClient && !this.responses.isWaitingForHandler()) this.close();
    else this.idleTimer.restart();
  }
}
