import { setTimeout } from 'node:timers/promises';

import type { EngineAdapters, LocalEngine } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';

import { createNodeAdapters, type NodeAdapterOptions } from './adapters/nodeAdapters';
import { CrashRelay } from './rpc/crashRelay';
import { type RpcServer, startRpcServer } from './rpc/server';
import { preventSleepDuringTransfers } from './system/sleepPrevention';

const SHUTDOWN_TIMEOUT_MS = 3000;

interface SidecarOptions extends Omit<NodeAdapterOptions, 'crashReporter'> {
  /** The default is the computer's real network. */
  networkAdapters?: Pick<EngineAdapters, 'transport' | 'multicastSocket' | 'networkMonitor'>;
}

/**
 * Runs the engine in this process until stdin closes. Prints the RPC endpoint as the first line of
 * stdout without waiting for start-up, so that a start-up failure reaches the screen.
 */
export async function runSidecar({ networkAdapters, ...options }: SidecarOptions): Promise<void> {
  const crashRelay = new CrashRelay();
  const adapters = createNodeAdapters({ ...options, crashReporter: crashRelay });
  const engine = createEngine({ ...adapters, ...networkAdapters });
  const server = await startRpcServer({ engine, allowedOrigins: [], crashRelay });
  console.log(JSON.stringify({ port: server.port, token: server.token }));
  preventSleepDuringTransfers(engine);

  let pendingExit: Promise<void> | undefined;
  function requestExit(exitCode: number): void {
    pendingExit ??= shutDown(server, engine).finally(() => process.exit(exitCode));
  }
  process.stdin.on('end', () => requestExit(0)).resume();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => requestExit(0));
  // The state is unknown after an uncaught exception, so the process exits and its host restarts it.
  process.on('uncaughtException', (error) => {
    crashRelay.reportError(error);
    requestExit(1);
  });
}

/** Disconnects first, so that the screen shows an interrupted transfer as failed, not as cancelled. */
async function shutDown(server: RpcServer, engine: LocalEngine): Promise<void> {
  await server.close();
  await Promise.race([engine.shutDown(), setTimeout(SHUTDOWN_TIMEOUT_MS)]);
}
