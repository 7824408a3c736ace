export { nodeCryptoProvider } from './cryptoProvider';
export { createNodeDownloadStorage } from './downloadStorage';
export { createNodeFileSource } from './fileSource';
export { createFileKeyValueStore } from './keyValueStore';
export { createNodeMulticastSocket } from './multicastSocket';
export { createNodeNetworkMonitor } from './networkMonitor';
export { createNodeAdapters } from './nodeAdapters';
export { createNodeTransport } from './transport';
