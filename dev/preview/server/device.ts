import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { DevicePlatform, EngineAdapters, LocalEngine } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { createNodeAdapters } from '@sidehop/sidecar/adapters';
import { startRpcServer, type RpcServer } from '@sidehop/sidecar/rpc-server';

import { consoleCrashReporter } from '../../device/consoleCrashReporter';
import { createFileSecretStore } from '../../device/fileSecretStore';
import type { LoopbackHost } from './loopbackNetwork';
import { UploadStore } from './uploadStore';

export interface DeviceConfig {
  /** Names the device's page and its directory. */
  id: string;
  label: string;
  platform: DevicePlatform;
  defaultDeviceName: string;
  /** `null` puts the device on the computer's real network. */
  loopbackHost: LoopbackHost | null;
}

export interface PreviewDevice extends DeviceConfig {
  adapters: EngineAdapters;
  engine: LocalEngine;
  rpcServer: RpcServer;
  uploadStore: UploadStore;
  defaultDownloadDirectory: string;
}

export async function startDevice(
  config: DeviceConfig,
  previewDirectory: string,
  pageOrigins: string[],
): Promise<PreviewDevice> {
  const dataDirectory = path.resolve(previewDirectory, config.id, 'data');
  const defaultDownloadDirectory = path.resolve(previewDirectory, config.id, 'Downloads');
  await mkdir(dataDirectory, { recursive: true });
  const uploadStore = await UploadStore.create();
  const nodeAdapters = createNodeAdapters({
    platform: config.platform,
    defaultDeviceName: config.defaultDeviceName,
    dataDirectory,
    defaultDownloadDirectory,
    secretStore: createFileSecretStore(dataDirectory),
    crashReporter: consoleCrashReporter,
  });
  const fileSource = uploadStore.wrapFileSource(nodeAdapters.fileSource);
  const adapters = { ...nodeAdapters, ...config.loopbackHost?.adapters, fileSource };
  const engine = createEngine(adapters);
  const rpcServer = await startRpcServer({ engine, allowedOrigins: pageOrigins });
  return { ...config, adapters, engine, rpcServer, uploadStore, defaultDownloadDirectory };
}

export async function stopDevice({ rpcServer, engine, uploadStore }: PreviewDevice): Promise<void> {
  await rpcServer.close();
  await engine.shutDown();
  await uploadStore.deleteAll();
}
