import type { ZodType } from 'zod';

import { assertBodySize } from '../http/body';
import type { HttpClient } from '../http/httpClient';
import { convertToBytes } from '../support/bytes';
import { API_PREFIX, MAX_JSON_BODY_BYTES, MAX_PREPARE_BODY_BYTES } from './constants';
import { getErrorCode, SidehopError } from './errors';
import { parseRefusal } from './refusal';
import { parseJson } from './validation';

export interface JsonExchange<Result> {
  /** Below the API prefix, with its percent-encoded query. */
  endpoint: string;
  /** With a body the request is a POST, and otherwise a GET. */
  body?: object;
  responseSchema: ZodType<Result>;
  maxResponseBytes?: number;
}

async function readResponse(client: HttpClient, maxBytes: number) {
  try {
    return { statusCode: await client.readStatusCode(), text: await client.readBodyText(maxBytes) };
  } catch (cause) {
    if (getErrorCode(cause) === 'connection_lost') throw cause;
    throw new SidehopError('invalid_response', 'The response is malformed or too large', { cause });
  }
}

/** Sends one request and validates its response. Rejects with a `Refusal` for an error response. */
export async function exchangeJson<Result>(
  client: HttpClient,
  { endpoint, body, responseSchema, maxResponseBytes = MAX_JSON_BODY_BYTES }: JsonExchange<Result>,
): Promise<Result> {
  const target = API_PREFIX + endpoint;
  const bodyBytes = body && convertToBytes(JSON.stringify(body));
  assertBodySize(bodyBytes?.length ?? 0, MAX_PREPARE_BODY_BYTES);
  const requestChunks = bodyBytes
    ? [client.encodeHead('POST', target, bodyBytes.length), bodyBytes]
    : [client.encodeHead('GET', target, 0)];
  // A refusal can arrive before the body is written. A failed write fails the read as well.
  client.writeChunks(requestChunks).catch(() => undefined);

  const { statusCode, text } = await readResponse(client, maxResponseBytes);
  if (statusCode < 300) return parseJson(responseSchema, text, 'invalid_response');
  throw parseRefusal(text);
}
