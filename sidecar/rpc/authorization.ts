import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { RPC_HOST, TOKEN_SUBPROTOCOL_PREFIX } from './protocol';

/**
 * A browser always sends its page's origin. React Native on Windows and macOS sends the origin of
 * the WebSocket's own URL, which no page can have, because this server serves none.
 */
export function hasAllowedOrigin(request: IncomingMessage, allowedOrigins: string[]): boolean {
  const { origin } = request.headers;
  const ownOrigin = `http://${RPC_HOST}:${request.socket.localPort}`;
  return origin === undefined || origin === ownOrigin || allowedOrigins.includes(origin);
}

export function hasToken(request: IncomingMessage, token: string): boolean {
  const subprotocols = request.headers['sec-websocket-protocol']?.split(/[ ,]+/) ?? [];
  const subprotocol = subprotocols.find((name) => name.startsWith(TOKEN_SUBPROTOCOL_PREFIX));
  const actual = Buffer.from(subprotocol ?? '');
  const expected = Buffer.from(TOKEN_SUBPROTOCOL_PREFIX + token);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
