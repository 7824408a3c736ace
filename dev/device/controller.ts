import { getErrorCode, isEndedStatus, type LocalEngine, SidehopError } from '@sidehop/core';

import { commandSchema, type DeviceCommand, type EmitEvent } from './messages';
import { SendCommands } from './sendCommands';
import { deriveEvents } from './stateEvents';

/** Translates command lines into calls on a started engine, and its state changes into events. */
export class DeviceController {
  private readonly sendCommands: SendCommands;

  constructor(
    private readonly engine: LocalEngine,
    private readonly emitEvent: EmitEvent,
  ) {
    this.sendCommands = new SendCommands(engine, emitEvent);
    let state = engine.getState();
    engine.subscribe((changes) => {
      const previousState = state;
      state = { ...state, ...changes };
      for (const event of deriveEvents(previousState, state, this.sendCommands.unreadableCount)) {
        emitEvent(event);
      }
    });
  }

  /**
   * Resolves once the command has taken effect, so that the next line may be handled. Never
   * rejects: a failure is an event.
   */
  async handleLine(line: string): Promise<void> {
    const message = parseJson(line);
    try {
      const { data: command, error } = commandSchema.safeParse(message);
      if (error) throw new SidehopError('invalid_argument', error.message);
      await this.runCommand(command);
    } catch (error) {
      this.emitFailure(typeof message?.command === 'string' ? message.command : null, error);
    }
  }

  async shutDown(): Promise<void> {
    await this.sendCommands.cancelMeasuring();
    await this.engine.shutDown();
  }

  private async runCommand(command: DeviceCommand): Promise<void> {
    switch (command.command) {
      case 'startReceiving':
      case 'stopReceiving':
      case 'startScan':
        return this.engine[command.command]();
      case 'acceptRequest':
        return this.acceptRequest();
      case 'declineRequest':
        return this.engine.declineRequest(this.getPendingRequest().id);
      case 'cancelTransfer':
        return this.cancelTransfers();
      case 'sendFiles':
        return this.sendCommands.sendFiles(command);
      case 'submitPin':
        // Not awaited: a receiver that does not answer must not delay `cancelTransfer`.
        this.sendCommands
          .submitPin(command.pin)
          .catch((error) => this.emitFailure('submitPin', error));
    }
  }

  private getPendingRequest() {
    const { incomingTransfer } = this.engine.getState();
    if (incomingTransfer?.status === 'pending') return incomingTransfer;
    throw new SidehopError('invalid_state', 'No request is pending');
  }

  private async acceptRequest(): Promise<void> {
    const { id, trust } = this.getPendingRequest();
    if (trust.level !== 'trusted' && trust.level !== 'unverified')
      await this.engine.trustSender(id);
    this.emitEvent({ event: 'pinIssued', pin: await this.engine.acceptRequest(id) });
  }

  private async cancelTransfers(): Promise<void> {
    const wasMeasuring = await this.sendCommands.cancelMeasuring();
    const { outgoingTransfer, incomingTransfer } = this.engine.getState();
    const transferIds = [outgoingTransfer, incomingTransfer].flatMap((transfer) =>
      transfer && !isEndedStatus(transfer.status) ? [transfer.id] : [],
    );
    if (!wasMeasuring && transferIds.length === 0) {
      throw new SidehopError('invalid_state', 'No transfer is unfinished');
    }
    await Promise.all(transferIds.map((id) => this.engine.cancelTransfer(id)));
  }

  private emitFailure(command: string | null, error: unknown): void {
    this.emitEvent({ event: 'commandFailed', command, errorCode: getErrorCode(error) });
  }
}

function parseJson(line: string): { command?: unknown } | null {
  try {
    return JSON.parse(line) as { command?: unknown } | null;
  } catch {
    return null;
  }
}
