import type { Peer } from '../discovery/types';
import type { ReceivedFile } from '../history/types';
import type { Identity } from '../identity/types';
import type { DownloadRoot } from '../interfaces/downloadStorage';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import type { Address } from '../interfaces/transport';
import type { StateStore } from './stateStore';

/** What every part of the engine receives. */
export interface EngineContext {
  adapters: EngineAdapters;
  store: StateStore;
  /** Hands an unexpected exception to the `CrashReporter`. Never throws. */
  reportError: (error: unknown) => void;
}

/** What the sender and the receiver need from the rest of the engine. */
export interface TransferContext extends EngineContext {
  getIdentity(): Identity;
  /**
   * Saves a device whose identity TLS or a signature has proved, as trusted and connected now. A
   * `port` of `null` keeps the saved port, or else uses the default.
   */
  saveTrustedDevice(device: Omit<Peer, 'port'> & { port: Address['port'] | null }): Promise<void>;
  /** Opens the configured download directory, and refreshes `downloadDirectory` in the state. */
  openDownloadRoot(): Promise<DownloadRoot>;
  /** Resolves once the records are stored. Concurrent calls share a write. */
  recordReceivedFiles(files: ReceivedFile[]): Promise<void>;
  /** Stores a `.part` prefix before its first use, so that the next launch can clean up a crash. */
  recordPartPrefix(rootUri: string, partPrefix: string): Promise<void>;
  forgetPartPrefix(partPrefix: string): Promise<void>;
}
