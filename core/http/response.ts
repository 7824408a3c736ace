import { convertToBytes } from '../support/bytes';

export interface HttpResponse {
  statusCode: number;
  /** Sent as JSON. An object that is sent again, with the same status, is encoded only once. */
  body: object;
}

export const CONTINUE_RESPONSE_CHUNKS = [convertToBytes('HTTP/1.1 100 Continue\r\n\r\n')];

const encodingsByBody = new WeakMap<object, [head: Uint8Array, body: Uint8Array]>();

function encodeHead(statusCode: number, body: Uint8Array, extraLines = ''): Uint8Array {
  return convertToBytes(
    `HTTP/1.1 ${statusCode} \r\nContent-Type: application/json\r\n` +
      `Content-Length: ${body.length}\r\n${extraLines}\r\n`,
  );
}

export function encodeResponse(response: HttpResponse, isLastResponse: boolean): Uint8Array[] {
  let chunks = encodingsByBody.get(response.body);
  if (!chunks) {
    const body = convertToBytes(JSON.stringify(response.body));
    chunks = [encodeHead(response.statusCode, body), body];
    encodingsByBody.set(response.body, chunks);
  }
  if (!isLastResponse) return chunks;
  const [, body] = chunks;
  return [encodeHead(response.statusCode, body, 'Connection: close\r\n'), body];
}
