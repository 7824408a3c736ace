import { type EngineCommandName, SidehopError } from '@sidehop/core';
import { createBirpc } from 'birpc';

import {
  BIRPC_OPTIONS,
  type ClientEvents,
  RPC_HOST,
  RPC_SUBPROTOCOL,
  type RpcEndpoint,
  TOKEN_SUBPROTOCOL_PREFIX,
} from './protocol';

// React Native and browsers provide this global; the client compiles without the typings of either.
declare const WebSocket: new (
  url: string,
  subprotocols: string[],
) => {
  send(text: string): void;
  close(): void;
  addEventListener(type: string, listener: (event: { data?: unknown }) => void): void;
};

type RemoteCommands = Record<EngineCommandName, (...parameters: unknown[]) => Promise<unknown>>;

export interface RpcConnection {
  /** Only valid once the snapshot has arrived, which proves that the socket is open. */
  runCommand(name: EngineCommandName, parameters: unknown[]): Promise<unknown>;
  /** Rejects pending commands with `engine_unavailable`. No event follows. */
  close(): void;
}

/** Windows can emit the first message before `open`, and until `open` a `send` throws. */
function subscribeToMessages(
  socket: InstanceType<typeof WebSocket>,
  onMessage: (data: unknown) => void,
): void {
  const earlyMessages: unknown[] = [];
  let isOpen = false;
  socket.addEventListener('message', ({ data }) => {
    if (isOpen) onMessage(data);
    else earlyMessages.push(data);
  });
  socket.addEventListener('open', () => {
    isOpen = true;
    for (const data of earlyMessages.splice(0)) onMessage(data);
  });
}

export function openRpcConnection(
  { port, token }: RpcEndpoint,
  events: ClientEvents,
  onDisconnect: () => void,
): RpcConnection {
  const subprotocols = [RPC_SUBPROTOCOL, TOKEN_SUBPROTOCOL_PREFIX + token];
  const socket = new WebSocket(`ws://${RPC_HOST}:${port}`, subprotocols);
  let handleMessage: ((data: unknown) => void) | null = null;
  subscribeToMessages(socket, (data) => handleMessage?.(data));
  socket.addEventListener('error', onDisconnect);
  socket.addEventListener('close', onDisconnect);
  const server = createBirpc<RemoteCommands, ClientEvents>(events, {
    ...BIRPC_OPTIONS,
    post: (text: string) => socket.send(text),
    on(onMessage) {
      handleMessage = onMessage;
    },
    off() {
      handleMessage = null;
    },
  });
  return {
    runCommand: (name, parameters) => server.$call(name, ...parameters),
    close() {
      server.$close(new SidehopError('engine_unavailable', 'The connection to the engine closed'));
      socket.close();
    },
  };
}
