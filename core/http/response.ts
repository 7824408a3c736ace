import { convertToBytes } from '../support/bytes';

export interface HttpResponse {
  statusCode: number;
  /** Sent as JSON. */
  body: object;
}

export function encodeResponse(response: HttpResponse, isLastResponse: boolean): Uint8Array[] {
  const body = convertToBytes(JSON.stringify(response.body));
  const head =
    `HTTP/1.1 ${response.statusCode} \r\n` +
    'Content-Type: application/json\r\n' +
    `Content-Length: ${body.length}\r\n` +
    (isLastResponse ? 'Connection: close\r\n\r\n' : '\r\n');
  return [convertToBytes(head), body];
}

export const CONTINUE_RESPONSE_CHUNKS = [convertToBytes('HTTP/1.1 100 Continue\r\n\r\n')];
