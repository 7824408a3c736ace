import type { DevicePlatform } from '../identity/types';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { CryptoProvider } from './cryptoProvider';
import type { DownloadStorage } from './downloadStorage';
import type { FileSource } from './fileSource';
import type { MulticastSocket, NetworkMonitor } from './network';
import type { KeyValueStore, SecretStore } from './stores';
import type { Transport } from './transport';

/** Everything that an entry point hands to `createEngine`. */
export interface EngineAdapters {
  /** Selects the announced platform and the file-name rules. */
  platform: DevicePlatform;
  /** The device's name on first launch. The engine shortens it to fit. */
  defaultDeviceName: string;
  transport: Transport;
  multicastSocket: MulticastSocket;
  networkMonitor: NetworkMonitor;
  fileSource: FileSource;
  downloadStorage: DownloadStorage;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  cryptoProvider: CryptoProvider;
  clock: Clock;
  crashReporter: CrashReporter;
}
