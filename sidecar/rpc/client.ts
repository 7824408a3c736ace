// Runs on Hermes and in browsers: nothing that this module imports may depend on Node.

import {
  type CrashReporter,
  type Engine,
  ENGINE_COMMAND_NAMES,
  type EngineCommands,
  INITIAL_ENGINE_STATE,
} from '@sidehop/core';

import { deserializeError, type RpcEndpoint } from './protocol';
import { ReconnectingClient } from './reconnectingClient';
import { StateReplica } from './stateReplica';

export type { RpcEndpoint };

interface RemoteEngineOptions {
  /** Called before every connection attempt, so that the host can restart a sidecar that died. */
  getEndpoint: () => Promise<RpcEndpoint>;
  /** Receives the unexpected exceptions of the engine's process. */
  crashReporter?: CrashReporter;
}

export interface RemoteEngine extends Engine {
  /** Disconnects, and leaves the engine running. */
  close(): void;
}

/**
 * Connects at once. A command waits for the connection, and rejects with `engine_unavailable` if
 * that cannot be made or breaks before the response.
 */
export function createRemoteEngine(options: RemoteEngineOptions): RemoteEngine {
  const replica = new StateReplica();
  const client = createClient(replica, options);
  const commands = createCommands(client);
  client.connect();

  return {
    ...commands,
    subscribe: (listener) => replica.subscribe(listener),
    async dismissTransfer(transferId) {
      if (!replica.dismissLostTransfer(transferId)) await commands.dismissTransfer(transferId);
    },
    async retryStartup() {
      if (client.status !== 'closed') return commands.retryStartup();
      replica.applyChanges({ startup: { status: 'loading' } });
      client.connect();
      await client.waitForConnection();
    },
    close: () => client.close(),
  };
}

function createClient(replica: StateReplica, { getEndpoint, crashReporter }: RemoteEngineOptions) {
  return new ReconnectingClient({
    getEndpoint,
    events: {
      applySnapshot: (state) => replica.applySnapshot(state),
      applyChanges: (changes) => replica.applyChanges(changes),
      reportCrash: (error) => crashReporter?.reportError(deserializeError(error)),
    },
    onUnavailable: () =>
      replica.applySnapshot({
        ...INITIAL_ENGINE_STATE,
        startup: { status: 'failed', errorCode: 'engine_unavailable' },
      }),
  });
}

function createCommands(client: ReconnectingClient): EngineCommands {
  const entries = ENGINE_COMMAND_NAMES.map((name) => [
    name,
    (...parameters: unknown[]) => client.runCommand(name, parameters),
  ]);
  return Object.fromEntries(entries) as EngineCommands;
}
