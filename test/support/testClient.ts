import {
  API_PREFIX,
  convertToBytes,
  viewAsBuffer,
  type Address,
  type ClientConnection,
  type Transport,
} from '@sidehop/core';
import type { ManualClock } from '@sidehop/dev/memory/manualClock';
import { HTTPParser } from 'http-parser-js';

/** An unsigned sender, with only the required fields. */
export const CLIENT_SENDER = {
  deviceId: '3f0c8a52-6d1e-4b7a-9c35-0e2f7a4d8b61',
  name: 'Test client',
  platform: 'macos',
  fp: 'ab'.repeat(32),
};

interface TestResponse {
  statusCode: number;
  /** The parsed JSON, or `null` for an empty body. */
  body: ReturnType<typeof JSON.parse>;
}

/** Text and bytes are sent as they are, and anything else as JSON. */
function encodeBody(body: unknown): Uint8Array {
  if (body instanceof Uint8Array) return body;
  return convertToBytes(typeof body === 'string' ? body : JSON.stringify(body));
}

/** `target` follows the API prefix, as in `upload?sessionId=…`. */
export function formatRequestHead(
  method: string,
  target: string,
  headers: Record<string, string | number> = {},
) {
  const headerLines = Object.entries({ Host: 'receiver', ...headers }).map((entry) =>
    entry.join(': '),
  );
  return [`${method} ${API_PREFIX}/${target} HTTP/1.1`, ...headerLines, '', ''].join('\r\n');
}

/** A connection on which a test writes any bytes. Every wait advances the clock as needed. */
class TestConnection {
  private readonly connection: ClientConnection;
  private readonly clock: ManualClock;
  private readonly parser = new HTTPParser(HTTPParser.RESPONSE);
  private readonly responses: TestResponse[] = [];

  constructor(connection: ClientConnection, clock: ManualClock) {
    this.connection = connection;
    this.clock = clock;
    const bodyChunks: Uint8Array[] = [];
    let statusCode = 0;
    this.parser.maxHeaderSize = Infinity;
    this.parser[HTTPParser.kOnHeadersComplete] = (head) => void (statusCode = head.statusCode);
    this.parser[HTTPParser.kOnBody] = (chunk, offset, length) =>
      void bodyChunks.push(chunk.subarray(offset, offset + length));
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      const bodyText = Buffer.concat(bodyChunks.splice(0)).toString();
      this.responses.push({ statusCode, body: bodyText ? JSON.parse(bodyText) : null });
    };
  }

  write(...parts: (string | Uint8Array)[]): Promise<void> {
    return this.clock.advanceUntilSettled(this.connection.write(parts.map(encodeBody)));
  }

  /** Resolves with `null` if the server closes the connection first. */
  readResponse(): Promise<TestResponse | null> {
    return this.clock.advanceUntilSettled(this.parseNextResponse());
  }

  close(): void {
    this.connection.close();
  }

  private async parseNextResponse(): Promise<TestResponse | null> {
    while (this.responses.length === 0) {
      const chunks = await this.connection.read();
      if (!chunks) return null;
      for (const chunk of chunks) this.parser.execute(viewAsBuffer(chunk));
    }
    return this.responses.shift()!;
  }
}

/** An HTTP client that shares no code with the engine's. */
export class TestClient {
  private readonly transport: Transport;
  private readonly clock: ManualClock;
  private readonly serverAddress: Address;

  constructor(transport: Transport, clock: ManualClock, serverAddress: Address) {
    this.transport = transport;
    this.clock = clock;
    this.serverAddress = serverAddress;
  }

  openConnection(): TestConnection {
    return new TestConnection(this.transport.connect(this.serverAddress), this.clock);
  }

  /** One request on a connection of its own. */
  async sendRequest(method: string, target: string, body: unknown = ''): Promise<TestResponse> {
    const connection = this.openConnection();
    const bodyBytes = encodeBody(body);
    const head = formatRequestHead(method, target, { 'Content-Length': bodyBytes.length });
    // A server may refuse and close before it has read the whole body.
    await Promise.allSettled([connection.write(head, bodyBytes)]);
    const response = await connection.readResponse();
    connection.close();
    if (!response) throw new Error(`The server closed without answering ${method} ${target}.`);
    return response;
  }

  /** File IDs default to `"0"`, `"1"` and so on. `fields` are merged into the request's body. */
  prepareFiles(files: Record<string, unknown>[], fields: Record<string, unknown> = {}) {
    return this.sendRequest('POST', 'prepare', {
      sender: CLIENT_SENDER,
      files: files.map((file, index) => ({
        id: String(index),
        mime: 'application/octet-stream',
        ...file,
      })),
      ...fields,
    });
  }

  getStatus(sessionId: string) {
    return this.sendRequest('GET', `status?sessionId=${sessionId}`);
  }

  verifyPin(sessionId: string, pin: string) {
    return this.sendRequest('POST', 'verify', { sessionId, pin });
  }

  uploadFile(sessionId: string, fileId: string, body: string | Uint8Array, offset?: number) {
    const query = new URLSearchParams({ sessionId, fileId });
    if (offset !== undefined) query.set('offset', String(offset));
    return this.sendRequest('PUT', `upload?${query}`, body);
  }
}
