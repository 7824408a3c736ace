import { systemClock } from '@sidehop/core';
import {
  createFileKeyValueStore,
  createNodeDownloadStorage,
  createNodeFileSource,
  createNodeMulticastSocket,
  createNodeNetworkMonitor,
  createNodeTransport,
  nodeCryptoProvider,
} from '@sidehop/sidecar/adapters';

import { describeClockContract } from './clock';
import { describeCryptoProviderContract } from './cryptoProvider';
import { describeDownloadStorageContract } from './downloadStorage';
import { describeFileSourceContract } from './fileSource';
import { waitUntil } from './fixture';
import { describeKeyValueStoreContract } from './keyValueStore';
import { describeMulticastSocketContract } from './multicastSocket';
import { describeNetworkMonitorContract } from './networkMonitor';
import { createTemporaryDirectory, findFreePort, LOOPBACK_IP } from './nodeResources';
import { describeTransportContract } from './transport';

describeTransportContract('Node', async () => ({
  serverTransport: createNodeTransport({ host: LOOPBACK_IP }),
  serverIp: LOOPBACK_IP,
  port: await findFreePort(),
  clientTransport: createNodeTransport({ host: LOOPBACK_IP }),
  clientIp: LOOPBACK_IP,
}));

describeMulticastSocketContract('Node', async () => ({
  senderSocket: createNodeMulticastSocket(),
  senderIp: LOOPBACK_IP,
  receiverSocket: createNodeMulticastSocket(),
  receiverIp: LOOPBACK_IP,
  port: await findFreePort(),
}));

describeNetworkMonitorContract('Node', () => {
  let addresses = [];
  return {
    networkMonitor: createNodeNetworkMonitor(() => ({ en0: addresses })),
    setIp(ip) {
      addresses = ip ? [{ family: 'IPv4', address: ip, cidr: `${ip}/24`, internal: false }] : [];
    },
  };
});

describeFileSourceContract('Node', () => {
  const files = createTemporaryDirectory();
  return { ...files, getUri: files.getPath, fileSource: createNodeFileSource() };
});

describeDownloadStorageContract('Node', () => {
  const files = createTemporaryDirectory();
  return {
    ...files,
    downloadStorage: createNodeDownloadStorage({ defaultDirectory: files.directory }),
  };
});

describeKeyValueStoreContract('Node', () => {
  const { getPath, dispose } = createTemporaryDirectory();
  return { openStore: () => createFileKeyValueStore(getPath('records')), dispose };
});

describeCryptoProviderContract('Node', nodeCryptoProvider);

describeClockContract('system', () => ({ clock: systemClock, advanceUntil: waitUntil }));
