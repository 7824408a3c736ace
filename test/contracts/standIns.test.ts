import { DEFAULT_PORT, systemClock } from '@sidehop/core';
import { MemoryDisk } from '@sidehop/dev/memory/disk';
import { DEFAULT_DOWNLOAD_PATH, MemoryDownloadStorage } from '@sidehop/dev/memory/downloadStorage';
import { MemoryFileSource } from '@sidehop/dev/memory/fileSource';
import { ManualClock } from '@sidehop/dev/memory/manualClock';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { MemoryKeyValueStore, MemorySecretStore } from '@sidehop/dev/memory/stores';
import { LoopbackNetwork } from '@sidehop/dev/preview/server/loopbackNetwork';

import { describeClockContract } from './clock';
import { describeDownloadStorageContract } from './downloadStorage';
import { describeFileSourceContract } from './fileSource';
import { describeKeyValueStoreContract } from './keyValueStore';
import { describeMulticastSocketContract } from './multicastSocket';
import { describeNetworkMonitorContract } from './networkMonitor';
import { describeSecretStoreContract } from './secretStore';
import { describeTransportContract } from './transport';

const FIRST_IP = '192.168.1.10';
const SECOND_IP = '192.168.1.11';

function createTransportFixture(createTransport) {
  return {
    serverTransport: createTransport(FIRST_IP),
    serverIp: FIRST_IP,
    port: DEFAULT_PORT,
    clientTransport: createTransport(SECOND_IP),
    clientIp: SECOND_IP,
  };
}

describeTransportContract('in memory', () => {
  const network = new MemoryNetwork(systemClock);
  return createTransportFixture((ip) => network.addHost(ip).transport);
});

describeTransportContract("the preview's loopback network", () => {
  const network = new LoopbackNetwork();
  return createTransportFixture((ip) => network.addHost(ip).adapters.transport);
});

describeMulticastSocketContract('in memory', () => {
  const network = new MemoryNetwork(systemClock);
  return {
    senderSocket: network.addHost(FIRST_IP).multicastSocket,
    senderIp: FIRST_IP,
    receiverSocket: network.addHost(SECOND_IP).multicastSocket,
    receiverIp: SECOND_IP,
    port: DEFAULT_PORT,
  };
});

describeNetworkMonitorContract('in memory', () => {
  const host = new MemoryNetwork(systemClock).addHost(FIRST_IP);
  return {
    networkMonitor: host.networkMonitor,
    setIp: (ip) => (ip ? host.joinNetwork(ip) : host.leaveNetwork()),
  };
});

describeFileSourceContract('in memory', () => {
  const disk = new MemoryDisk(systemClock);
  return {
    fileSource: new MemoryFileSource(disk),
    writeFile: (path, bytes, modifiedAt) => disk.writeFile(`/${path}`, bytes, modifiedAt),
    createDirectory: (path) => disk.createDirectory(`/${path}`),
    deleteFile: (path) => disk.deleteEntry(`/${path}`),
    getUri: (path) => `/${path}`,
  };
});

describeDownloadStorageContract('in memory', () => {
  const disk = new MemoryDisk(systemClock);
  return {
    downloadStorage: new MemoryDownloadStorage(disk),
    listFiles: () => disk.listFiles(DEFAULT_DOWNLOAD_PATH),
  };
});

describeKeyValueStoreContract('in memory', () => {
  const store = new MemoryKeyValueStore();
  return { openStore: () => store };
});

describeSecretStoreContract('in memory', () => {
  const store = new MemorySecretStore();
  return { openStore: () => store, lockStore: () => (store.isLocked = true) };
});

describeClockContract('manual', () => {
  const clock = new ManualClock();
  return { clock, advanceUntil: (isSatisfied) => clock.advanceUntil(isSatisfied) };
});
