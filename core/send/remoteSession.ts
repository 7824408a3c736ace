import {
  API_PREFIX,
  IDLE_TIMEOUT_MS,
  MAX_JSON_BODY_BYTES,
  STALL_TIMEOUT_MS,
} from '../protocol/constants';
import {
  emptyResponseSchema,
  type SourceErrorCode,
  type StatusResponse,
  statusResponseSchema,
  verifyResponseSchema,
} from '../protocol/schemas';
import type { PeerClient } from './peerClient';

const MAX_RESPONSE_BYTES_PER_FILE = 256;

/** The requests that name one session on the receiver. */
export class RemoteSession {
  private readonly sessionQuery: string;
  private readonly maxResponseBytes: number;

  constructor(
    readonly client: PeerClient,
    private readonly sessionId: string,
    fileCount: number,
  ) {
    this.sessionQuery = `sessionId=${encodeURIComponent(sessionId)}`;
    this.maxResponseBytes = MAX_JSON_BODY_BYTES + fileCount * MAX_RESPONSE_BYTES_PER_FILE;
  }

  fetchStatus(): Promise<StatusResponse> {
    const exchange = {
      endpoint: `/status?${this.sessionQuery}`,
      responseSchema: statusResponseSchema,
      maxResponseBytes: this.maxResponseBytes,
    };
    return this.client.sendRequest(exchange, STALL_TIMEOUT_MS);
  }

  /** Resolves with the ids of the files that the receiver deselected. */
  async verifyPin(pin: string): Promise<string[]> {
    const exchange = {
      endpoint: '/verify',
      body: { sessionId: this.sessionId, pin },
      responseSchema: verifyResponseSchema,
      maxResponseBytes: this.maxResponseBytes,
    };
    return (await this.client.sendRequest(exchange, STALL_TIMEOUT_MS)).skippedFileIds;
  }

  /** Cancels one item, or the whole session without `item`. */
  async sendCancel(item?: { fileId: string; error: SourceErrorCode }): Promise<void> {
    const body = { sessionId: this.sessionId, ...item };
    const exchange = { endpoint: '/cancel', body, responseSchema: emptyResponseSchema };
    await this.client.sendRequest(exchange, IDLE_TIMEOUT_MS);
  }

  getUploadTarget(fileId: string, offset: number | null): string {
    const offsetQuery = offset === null ? '' : `&offset=${offset}`;
    return `${API_PREFIX}/upload?${this.sessionQuery}&fileId=${encodeURIComponent(fileId)}${offsetQuery}`;
  }
}
