// An engine on the Node adapters, on loopback only. It needs a process of its own, because the
// React Native preset of Jest cannot load those adapters' worker threads.
import { join } from 'node:path';

import { createEngine } from '@sidehop/core/engine';
import { consoleCrashReporter } from '@sidehop/dev/device/consoleCrashReporter';
import { ManualClock } from '@sidehop/dev/memory/manualClock';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { MemorySecretStore } from '@sidehop/dev/memory/stores';
import { createNodeAdapters, createNodeTransport } from '@sidehop/sidecar/adapters';
import { startRpcServer } from '@sidehop/sidecar/rpc-server';

import { LOOPBACK_IP } from '../../contracts/nodeResources';

const directory = process.argv[2];
const host = new MemoryNetwork(new ManualClock()).addHost('192.168.1.20');

const engine = createEngine({
  ...createNodeAdapters({
    platform: 'macos',
    defaultDeviceName: 'Computer',
    dataDirectory: join(directory, 'data'),
    defaultDownloadDirectory: join(directory, 'downloads'),
    secretStore: new MemorySecretStore(),
    crashReporter: consoleCrashReporter,
  }),
  transport: createNodeTransport({ host: LOOPBACK_IP }),
  multicastSocket: host.multicastSocket,
  networkMonitor: host.networkMonitor,
});

const { port, token } = await startRpcServer({ engine, allowedOrigins: [] });
process.on('disconnect', () => process.exit());
process.send({ port, token });
