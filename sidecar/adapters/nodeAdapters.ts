import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { type EngineAdapters, systemClock } from '@sidehop/core';

import { nodeCryptoProvider } from './cryptoProvider';
import { createNodeDownloadStorage } from './downloadStorage';
import { createNodeFileSource } from './fileSource';
import { createFileKeyValueStore } from './keyValueStore';
import { createNodeMulticastSocket } from './multicastSocket';
import { createNodeNetworkMonitor } from './networkMonitor';
import { createNodeTransport } from './transport';

export interface NodeAdapterOptions extends Pick<
  EngineAdapters,
  'platform' | 'defaultDeviceName' | 'secretStore' | 'crashReporter'
> {
  /** The absolute path of the directory for the app's private records. */
  dataDirectory: string;
  /** The absolute path of the download directory until the user chooses another. */
  defaultDownloadDirectory: string;
}

export function createNodeAdapters({
  dataDirectory,
  defaultDownloadDirectory,
  ...providedAdapters
}: NodeAdapterOptions): EngineAdapters {
  return {
    ...providedAdapters,
    transport: createNodeTransport(),
    multicastSocket: createNodeMulticastSocket(),
    networkMonitor: createNodeNetworkMonitor(),
    fileSource: createNodeFileSource(),
    downloadStorage: createNodeDownloadStorage({ defaultDirectory: defaultDownloadDirectory }),
    keyValueStore: createFileKeyValueStore(join(dataDirectory, 'records')),
    cryptoProvider: nodeCryptoProvider,
    // Node delays a zero timeout by a millisecond.
    clock: { ...systemClock, yieldToEventLoop: () => setImmediate() },
  };
}
