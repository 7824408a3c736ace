import {
  type EngineState,
  getErrorCode,
  isEndedStatus,
  type LocalEngine,
  Mutex,
  type Peer,
  SidehopError,
} from '@sidehop/core';

import type { EmitEvent, SendFilesCommand, TransferResult } from './messages';
import { countUnreadableSources, pickSources } from './selection';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Does what File Select and PIN Entry do. If a `sendFiles` ends before the engine has a transfer,
 * this emits its `transferEnded`.
 */
export class SendCommands {
  /** The sources of the latest `sendFiles` that could not be read. */
  unreadableCount = 0;
  private measuringCommand: SendFilesCommand | null = null;
  private transferCreation = Promise.resolve();
  private readonly pinMutex = new Mutex();

  constructor(
    private readonly engine: LocalEngine,
    private readonly emitEvent: EmitEvent,
  ) {}

  async sendFiles(command: SendFilesCommand): Promise<void> {
    await this.transferCreation;
    const { outgoingTransfer } = this.engine.getState();
    if (this.measuringCommand || (outgoingTransfer && !isEndedStatus(outgoingTransfer.status))) {
      throw new SidehopError('busy', 'The previous sendFiles has not ended');
    }
    await this.engine.clearSelection();
    const sources = await pickSources(command.sourcePaths);
    this.measuringCommand = command;
    this.unreadableCount = 0;
    // Measuring can take long, so it continues while later commands run.
    void this.sendAfterMeasuring(command, this.engine.addSources(sources));
  }

  submitPin(pin: string): Promise<void> {
    return this.pinMutex.runExclusive(() => this.engine.submitPin(pin));
  }

  /** Resolves with `false` if measuring has finished; the engine then has the transfer, if any. */
  async cancelMeasuring(): Promise<boolean> {
    if (!this.measuringCommand) {
      await this.transferCreation;
      return false;
    }
    this.measuringCommand = null;
    this.emitResult('cancelled', null);
    return true;
  }

  private async sendAfterMeasuring(command: SendFilesCommand, measurement: Promise<void>) {
    await Promise.allSettled([measurement]);
    if (this.measuringCommand !== command) return;
    this.measuringCommand = null;
    this.transferCreation = measurement
      .then(() => this.createTransfer(command))
      .catch((error) => this.emitResult('failed', getErrorCode(error)));
  }

  private async createTransfer(command: SendFilesCommand): Promise<void> {
    this.unreadableCount = await countUnreadableSources(this.engine);
    const state = this.engine.getState();
    const { fileCount, emptyDirectoryCount } = state.selection;
    if (fileCount + emptyDirectoryCount === 0 && this.unreadableCount > 0) {
      throw new SidehopError('source_unreadable', 'No element of sourcePaths can be read');
    }
    await this.engine.sendFiles(createPeer(state, command), true);
  }

  private emitResult(
    status: TransferResult['status'],
    errorCode: TransferResult['errorCode'],
  ): void {
    const counts = { doneCount: 0, failedCount: this.unreadableCount, cancelledCount: 0 };
    this.emitEvent({ event: 'transferEnded', status, ...counts, errorCode });
  }
}

/** The command names no profile, and probing for one would write to a peer that is not pinned. */
function createPeer(state: EngineState, { ip, port, fingerprint }: SendFilesCommand): Peer {
  const profile = [...state.discoveredDevices, ...state.knownDevices].find(
    (device) => device.fingerprint === fingerprint,
  );
  return { deviceId: NIL_UUID, name: ip, platform: 'macos', ...profile, fingerprint, ip, port };
}
