import type { RpcEndpoint } from '@sidehop/sidecar/rpc-client';

import { nativeHost } from './nativeHost';

/** The remote engine calls this before every connection attempt, which restarts a dead sidecar. */
export async function getSidecarEndpoint(): Promise<RpcEndpoint> {
  return JSON.parse(await nativeHost.startSidecar()) as RpcEndpoint;
}
