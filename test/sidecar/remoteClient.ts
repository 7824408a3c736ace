import { createRemoteEngine } from '@sidehop/sidecar/rpc-client';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** A remote engine whose `state` is always current, and whose options are spies. */
export function createRemoteClient(getEndpointImplementation) {
  // Node 20 has no global WebSocket.
  vi.stubGlobal('WebSocket', WebSocket);
  const getEndpoint = vi.fn(getEndpointImplementation);
  const reportError = vi.fn();
  const remoteEngine = createRemoteEngine({ getEndpoint, crashReporter: { reportError } });
  onTestFinished(() => remoteEngine.close());
  const state = {};
  remoteEngine.subscribe((changes) => Object.assign(state, changes));
  return { remoteEngine, state, getEndpoint, reportError };
}
