import { SidehopError } from '../protocol/errors';
import type { BodyReader } from './body';
import type { HttpResponse } from './response';

export interface RequestConnection {
  readonly remoteIp: string;
  /** Keeps a connection limit from closing the connection, at most until its next request. */
  protectUntil(isEvictable: () => boolean): void;
  close(): void;
}

export interface HttpRequest extends BodyReader {
  method: string;
  path: string;
  query: Record<string, string>;
  /** `null` for a chunked body. */
  contentLength: number | null;
  connection: RequestConnection;
}

/** With a `deferredResponse`, the server reads the next request while this one finishes. */
export type HandlerResult = HttpResponse | { deferredResponse: Promise<HttpResponse> };

export interface RequestHandler {
  handleRequest(request: HttpRequest): HandlerResult | Promise<HandlerResult>;
  createErrorResponse(error: unknown): HttpResponse;
}

function decodeQueryComponent(component: string): string {
  try {
    return decodeURIComponent(component.replace(/\+/g, ' '));
  } catch (cause) {
    throw new SidehopError('invalid_request', 'The query has invalid percent-encoding', { cause });
  }
}

function splitOnce(text: string, separator: string): [before: string, after: string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

export function parseTarget(target: string): Pick<HttpRequest, 'path' | 'query'> {
  const [path, queryText] = splitOnce(target, '?');
  const query: Record<string, string> = {};
  for (const parameter of queryText.split('&')) {
    const [name, value] = splitOnce(parameter, '=');
    query[name] = decodeQueryComponent(value);
  }
  return { path, query };
}
