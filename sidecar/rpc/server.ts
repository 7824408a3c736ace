import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import { type Engine, ENGINE_COMMAND_NAMES, type EngineState } from '@sidehop/core';
import { createBirpc } from 'birpc';
import { type WebSocket, WebSocketServer } from 'ws';

import { hasAllowedOrigin, hasToken } from './authorization';
import type { CrashRelay } from './crashRelay';
import {
  BIRPC_OPTIONS,
  type ClientEvents,
  RPC_HOST,
  RPC_SUBPROTOCOL,
  type RpcEndpoint,
  serializeError,
} from './protocol';

const TOKEN_BYTES = 32;

interface RpcServerOptions {
  engine: Engine;
  /** The origins of web pages that may connect. The desktop app needs no entry. */
  allowedOrigins: string[];
  /** The engine's crash reporter, if a client is to receive its errors. */
  crashRelay?: CrashRelay;
}

export interface RpcServer extends RpcEndpoint {
  /** Disconnects every client, and leaves the engine running. */
  close: () => Promise<void>;
}

/** A client can read any of the user's files, so each one must present the token. */
export async function startRpcServer(options: RpcServerOptions): Promise<RpcServer> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const webSocketServer = new WebSocketServer({
    noServer: true,
    handleProtocols: () => RPC_SUBPROTOCOL,
  });
  const httpServer = createServer((_request, response) => response.writeHead(426).end());
  httpServer.on('upgrade', (request, socket, head) => {
    if (!hasAllowedOrigin(request, options.allowedOrigins)) refuseUpgrade(socket, '403 Forbidden');
    else if (!hasToken(request, token)) refuseUpgrade(socket, '401 Unauthorized');
    else
      webSocketServer.handleUpgrade(request, socket, head, (client) =>
        serveClient(client, options),
      );
  });
  await once(httpServer.listen(0, RPC_HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    token,
    async close() {
      for (const client of webSocketServer.clients) client.terminate();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

function refuseUpgrade(socket: Duplex, status: string): void {
  socket.on('error', () => socket.destroy());
  socket.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}

function serveClient(socket: WebSocket, { engine, crashRelay }: RpcServerOptions): void {
  const client = createBirpc<ClientEvents, Engine>(engine, {
    ...BIRPC_OPTIONS,
    post: (text: string) => socket.send(text),
    on: (onMessage) => socket.addEventListener('message', ({ data }) => onMessage(data)),
    eventNames: ['applySnapshot', 'applyChanges', 'reportCrash'],
    bind: 'functions',
    resolver: (name, method) =>
      ENGINE_COMMAND_NAMES.some((commandName) => commandName === name) ? method : undefined,
    onGeneralError() {
      socket.terminate();
      return true;
    },
  });
  const unsubscribeFromState = forwardState(engine, client);
  const unsubscribeFromCrashes = crashRelay?.subscribe(
    (error) => void client.reportCrash(serializeError(error)),
  );
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    unsubscribeFromState();
    unsubscribeFromCrashes?.();
  });
}

function forwardState(engine: Engine, client: ClientEvents): () => void {
  let hasSentSnapshot = false;
  return engine.subscribe((changes) => {
    if (hasSentSnapshot) client.applyChanges(changes);
    else client.applySnapshot(changes as EngineState);
    hasSentSnapshot = true;
  });
}
