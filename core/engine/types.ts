import type { DiscoveredDevice, Peer, ReconnectionState, ScanState } from '../discovery/types';
import type { HistoryQuery, ReceivedFile } from '../history/types';
import type { DeviceProfile } from '../identity/types';
import type { ErrorCode } from '../protocol/errors';
import type { IncomingTransferState, ReceiverState } from '../receive/types';
import type {
  OutgoingTransferState,
  PickedSource,
  SelectionEntry,
  SelectionState,
} from '../send/types';
import type { DownloadDirectoryState, Settings } from '../settings/types';
import type { Page, PageRange } from '../support/page';
import type { TransferRow, TransferView } from '../transfer/types';
import type { KnownDevice } from '../trust/types';

export type StartupState =
  { status: 'loading' | 'creatingIdentity' | 'ready' } | { status: 'failed'; errorCode: ErrorCode };

/** No field grows with the number of files: long lists are read in pages through commands. */
export interface EngineState {
  startup: StartupState;
  /** `null` until `startup` is `ready`. */
  profile: DeviceProfile | null;
  settings: Settings;
  downloadDirectory: DownloadDirectoryState;
  /** This device's private IPv4 addresses on LAN interfaces, the preferred one first. */
  localIps: string[];
  /** Most recently connected first. */
  knownDevices: KnownDevice[];
  scan: ScanState;
  discoveredDevices: DiscoveredDevice[];
  reconnection: ReconnectionState | null;
  selection: SelectionState;
  outgoingTransfer: OutgoingTransferState | null;
  receiver: ReceiverState;
  incomingTransfer: IncomingTransferState | null;
  /** Increases whenever `queryReceivedFiles` may answer differently. */
  historyRevision: number;
}

/** Holds the fields that changed, each replaced whole. */
export type StateListener = (changes: Partial<EngineState>) => void;

export interface SettingsCommands {
  completeWelcome(): Promise<void>;
  setDeviceName(name: string): Promise<void>;
  setScanSeconds(scanSeconds: number): Promise<void>;
  /** Sets the port to listen on, from the next `startReceiving`. Scans probe it too. */
  setPort(port: number): Promise<void>;
  /** Keeps the current directory if `downloadDir` cannot be opened. */
  setDownloadDir(downloadDir: string): Promise<void>;
  /** Reads the download directory's availability and free space again. */
  refreshDownloadDirectory(): Promise<void>;
  /** Rejects with `busy` during a session. Receive mode stays on, with the new certificate. */
  regenerateIdentity(): Promise<void>;
  /** A `nickname` of `null` restores the device's own name. */
  renameDevice(fingerprint: string, nickname: string | null): Promise<void>;
  untrustDevice(fingerprint: string): Promise<void>;
  forgetDevice(fingerprint: string): Promise<void>;
}

export interface DiscoveryCommands {
  refreshNetwork(): Promise<void>;
  /** Starts or restarts a scan of `scanSeconds`, and resolves at once. Rejects with `no_network`. */
  startScan(): Promise<void>;
  stopScan(): Promise<void>;
  /**
   * Finds a saved device: at its last address, by a targeted probe, then by a full scan. Rejects
   * with `no_network` or `unreachable`, or with `cancelled` after `cancelReconnection`.
   */
  reconnectDevice(fingerprint: string): Promise<DiscoveredDevice>;
  cancelReconnection(): Promise<void>;
  /** Probes a typed address. Rejects with `invalid_address`, `no_network` or `unreachable`. */
  probeAddress(addressText: string): Promise<DiscoveredDevice>;
}

export interface SendCommands {
  /** Adds `measuring` entries at once, and resolves when all are measured. Ignores repeats. */
  addSources(sources: PickedSource[]): Promise<void>;
  /** Adds typed text as the file `name`. Rejects with `request_too_large` over `MAX_TEXT_BYTES`. */
  addText(name: string, text: string): Promise<void>;
  getSelectionEntries(range: PageRange): Promise<Page<SelectionEntry>>;
  removeSelectionEntry(entryId: string): Promise<void>;
  clearSelection(): Promise<void>;
  /**
   * Moves the selection into a new `outgoingTransfer`, and resolves at once: every later failure
   * ends that transfer. `hasConfirmedTrust` means that the user chose Trust; without it, a peer
   * that is not trusted rejects with `not_trusted` before any connection.
   */
  sendFiles(peer: Peer, hasConfirmedTrust: boolean): Promise<void>;
  /** Rejects with `wrong_pin`, `locked` or `expired`, after the state shows the consequence. */
  submitPin(pin: string): Promise<void>;
  /** Replaces the ended `outgoingTransfer` with one that offers only what did not arrive. */
  sendRemaining(): Promise<void>;
}

/** A `transferId` that is not the current transfer's rejects with `invalid_state`. */
export interface ReceiveCommands {
  /** Rejects with `no_network`, `listen_failed` or `download_directory_unavailable`. */
  startReceiving(): Promise<void>;
  /** Cancels an unfinished incoming transfer first. */
  stopReceiving(): Promise<void>;
  /** Listens again if receive mode is on, and keeps the session: iOS closes a suspended app's sockets. */
  restartListener(): Promise<void>;
  /** The user chose Trust for a verified sender. */
  trustSender(transferId: string): Promise<void>;
  /** Selects or deselects a row of the `request` view: a file, or a directory with all it holds. */
  setRowSelected(transferId: string, rowKey: string, isSelected: boolean): Promise<void>;
  setSkipExisting(transferId: string, isSkipping: boolean): Promise<void>;
  /**
   * Resolves with the PIN's digits, which the engine does not keep. Rejects with `not_trusted` for
   * a verified sender that is not trusted.
   */
  acceptRequest(transferId: string): Promise<string>;
  declineRequest(transferId: string): Promise<void>;
}

export interface TransferCommands {
  /** Resolves with an empty page if `transferId` is no longer in the state. */
  getTransferRows(
    transferId: string,
    view: TransferView,
    range: PageRange,
  ): Promise<Page<TransferRow>>;
  /** Resolves once the transfer has ended and its clean-up has finished. */
  cancelTransfer(transferId: string): Promise<void>;
  /** Removes an ended transfer from the state. */
  dismissTransfer(transferId: string): Promise<void>;
}

export interface HistoryCommands {
  /** Newest first. While the history loads, `totalCount` may omit matches beyond `range`. */
  queryReceivedFiles(query: HistoryQuery, range: PageRange): Promise<Page<ReceivedFile>>;
  /** Resolves with those of `fileIds` whose file was moved or deleted outside the app. */
  findMissingFiles(fileIds: string[]): Promise<string[]>;
  /** Rejects with `file_missing`. */
  readReceivedText(fileId: string): Promise<string>;
  /** Deletes files and records. Keeps the record of an undeletable file, then rejects with `delete_failed`. */
  deleteReceivedFiles(fileIds: string[]): Promise<void>;
  /** Removes the records, and keeps the files. */
  removeReceivedFiles(fileIds: string[]): Promise<void>;
}

/**
 * Arguments and results are JSON-serializable. A command rejects only with a `SidehopError`, and
 * settles after the listeners have received the state changes that it caused. It waits for
 * start-up, and rejects with `engine_unavailable` if that failed or the engine has shut down.
 */
export interface EngineCommands
  extends
    SettingsCommands,
    DiscoveryCommands,
    SendCommands,
    ReceiveCommands,
    TransferCommands,
    HistoryCommands {
  /** Runs start-up again after it failed. */
  retryStartup(): Promise<void>;
}

export interface Engine extends EngineCommands {
  /**
   * The first call to `listener` carries the whole state: synchronously in process, and on every
   * connection over RPC. Progress is coalesced to about ten calls a second; no change of a
   * `status` field is skipped. Returns the function that unsubscribes.
   */
  subscribe(listener: StateListener): () => void;
}

/** The engine as the entry point that created it sees it. */
export interface LocalEngine extends Engine {
  getState(): EngineState;
  /** Cancels transfers, closes sockets, stops timers and waits for pending writes. */
  shutDown(): Promise<void>;
}
