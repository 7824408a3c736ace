import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_IP = '127.0.0.1';

export interface Exchange {
  url: URL;
  request: IncomingMessage;
  response: ServerResponse;
}

export type RequestHandler = (exchange: Exchange) => Promise<void> | void;

export interface LoopbackServer {
  /** `http://localhost:PORT` */
  origin: string;
  close: () => Promise<void>;
}

/** A handler throws this to refuse a request. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** `Host` guards against DNS rebinding, and `Origin` against requests from other sites' pages. */
function assertSameOrigin({ headers, socket }: IncomingMessage): void {
  const allowedHosts = ['localhost', LOOPBACK_IP].map((name) => `${name}:${socket.localPort}`);
  if (!allowedHosts.includes(headers.host ?? '')) {
    throw new HttpError(403, `Host "${headers.host}" is not this server.`);
  }
  if (headers.origin !== undefined && headers.origin !== `http://${headers.host}`) {
    throw new HttpError(403, `Origin "${headers.origin}" is not this server.`);
  }
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const statusCode = error instanceof HttpError ? error.statusCode : 500;
  response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' });
  response.end(error instanceof Error ? error.message : String(error));
}

async function dispatchRequest(
  request: IncomingMessage,
  response: ServerResponse,
  handleRequest: RequestHandler,
): Promise<void> {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Cross-Origin-Resource-Policy', 'same-origin');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('X-Frame-Options', 'SAMEORIGIN');
  assertSameOrigin(request);
  const url = new URL(`http://${request.headers.host}${request.url}`);
  await handleRequest({ url, request, response });
}

async function listenOnLoopback(server: Server, port: number): Promise<void> {
  await once(server.listen(port, LOOPBACK_IP), 'listening');
}

/** Listens on `preferredPort`, or on any free port if that one is taken. */
export async function startLoopbackServer(
  handleRequest: RequestHandler,
  preferredPort = 0,
): Promise<LoopbackServer> {
  // The default `requestTimeout` would end the upload of a large file after 5 minutes.
  const server = createServer({ requestTimeout: 0 }, (request, response) => {
    dispatchRequest(request, response, handleRequest).catch((error) => sendError(response, error));
  });
  try {
    await listenOnLoopback(server, preferredPort);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    await listenOnLoopback(server, 0);
  }
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
