import {
  isEndedStatus,
  type EngineAdapters,
  type EngineState,
  type HistoryQuery,
  type LocalEngine,
  type Peer,
  type SessionStatus,
  type TransferState,
  type TransferView,
} from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { MemoryDisk } from '@sidehop/dev/memory/disk';
import { DEFAULT_DOWNLOAD_PATH, MemoryDownloadStorage } from '@sidehop/dev/memory/downloadStorage';
import { MemoryFileSource } from '@sidehop/dev/memory/fileSource';
import type { MemoryHost } from '@sidehop/dev/memory/host';
import type { ManualClock } from '@sidehop/dev/memory/manualClock';
import { MemoryKeyValueStore, MemorySecretStore } from '@sidehop/dev/memory/stores';

import { FakeCrashReporter } from './fakeCrashReporter';

const ALL_ROWS = { offset: 0, limit: 1_000_000 };

type DeviceAdapters = Partial<EngineAdapters> &
  Pick<EngineAdapters, 'platform' | 'defaultDeviceName' | 'cryptoProvider'>;
type ExpectedStatus = SessionStatus | 'ended';

function hasStatus({ status }: TransferState, expectedStatus: ExpectedStatus): boolean {
  return expectedStatus === 'ended' ? isEndedStatus(status) : status === expectedStatus;
}

/** An engine on in-memory adapters, which outlive a restart. */
export class TestDevice {
  readonly host: MemoryHost;
  readonly clock: ManualClock;
  readonly disk: MemoryDisk;
  readonly fileSource: MemoryFileSource;
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly secretStore = new MemorySecretStore();
  readonly crashReporter = new FakeCrashReporter();
  readonly adapters: EngineAdapters;
  private readonly runningEngines: LocalEngine[] = [];
  /** The engine of the latest `launch`. */
  engine!: LocalEngine;

  constructor(host: MemoryHost, clock: ManualClock, adapters: DeviceAdapters) {
    this.host = host;
    this.clock = clock;
    this.disk = new MemoryDisk(clock);
    this.fileSource = new MemoryFileSource(this.disk);
    this.adapters = {
      transport: host.transport,
      multicastSocket: host.multicastSocket,
      networkMonitor: host.networkMonitor,
      fileSource: this.fileSource,
      downloadStorage: new MemoryDownloadStorage(this.disk),
      keyValueStore: this.keyValueStore,
      secretStore: this.secretStore,
      crashReporter: this.crashReporter,
      clock,
      ...adapters,
    };
  }

  get state(): EngineState {
    return this.engine.getState();
  }

  /** This device as another device addresses it. */
  get peer(): Peer {
    const { profile, receiver, settings } = this.state;
    const port = receiver.status === 'on' ? receiver.port : settings.port;
    return { ...profile!, ip: this.host.ip, port };
  }

  /** Waits until start-up is `ready` or `failed`. Without `shutDown` first, it follows a crash. */
  async launch(): Promise<void> {
    this.engine = createEngine(this.adapters);
    this.runningEngines.push(this.engine);
    await this.waitForState(({ startup }) => ['ready', 'failed'].includes(startup.status));
  }

  async shutDown(): Promise<void> {
    const shutdowns = this.runningEngines.splice(0).map((engine) => engine.shutDown());
    await this.clock.advanceUntilSettled(Promise.all(shutdowns));
  }

  async restart(): Promise<void> {
    await this.shutDown();
    await this.launch();
  }

  /** Advances the clock until `select` returns a truthy value, and resolves with that value. */
  async waitForState<Value>(select: (state: EngineState) => Value, timeoutMs?: number) {
    try {
      await this.clock.advanceUntil(() => Boolean(select(this.state)), timeoutMs);
    } catch (cause) {
      throw new Error(`The expected state was not reached: ${JSON.stringify(this.state)}`, {
        cause,
      });
    }
    return select(this.state) as NonNullable<Value>;
  }

  async waitForOutgoing(status: ExpectedStatus, timeoutMs?: number) {
    return this.waitForState(
      ({ outgoingTransfer: transfer }) =>
        transfer && hasStatus(transfer, status) ? transfer : null,
      timeoutMs,
    );
  }

  async waitForIncoming(status: ExpectedStatus, timeoutMs?: number) {
    return this.waitForState(
      ({ incomingTransfer: transfer }) =>
        transfer && hasStatus(transfer, status) ? transfer : null,
      timeoutMs,
    );
  }

  async listTransferRows(transferId: string, view: TransferView) {
    return (await this.engine.getTransferRows(transferId, view, ALL_ROWS)).rows;
  }

  async listReceivedFiles(query: Partial<HistoryQuery> = {}) {
    const fullQuery = { category: null, searchText: '', ...query };
    return (await this.engine.queryReceivedFiles(fullQuery, ALL_ROWS)).rows;
  }

  /** The sorted paths of the files in the default download directory, `.part` files included. */
  listDownloads(): string[] {
    return this.disk.listFiles(DEFAULT_DOWNLOAD_PATH);
  }

  /** The SHA-256 of every file below `directoryPath`, by relative path. */
  hashFiles(directoryPath = DEFAULT_DOWNLOAD_PATH): Record<string, string> {
    const hashFile = (path: string) =>
      this.disk.getFile(`${directoryPath}/${path}`).data.computeSha256();
    return Object.fromEntries(
      this.disk.listFiles(directoryPath).map((path) => [path, hashFile(path)]),
    );
  }
}
