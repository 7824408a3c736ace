import { spawn } from 'node:child_process';

import { isEndedStatus, type LocalEngine, type TransferState } from '@sidehop/core';

import { createPowerShellCommand, type SystemCommand } from './commands';

const ES_CONTINUOUS = 0x80000000;
const ES_SYSTEM_REQUIRED = 0x1;

const WINDOWS_SCRIPT = [
  `$signature = '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'`,
  '$power = Add-Type -Namespace Sidehop -Name Power -MemberDefinition $signature -PassThru',
  `$power::SetThreadExecutionState(${ES_CONTINUOUS + ES_SYSTEM_REQUIRED})`,
  '[Console]::In.ReadToEnd()',
].join('; ');

/** Each command prevents idle sleep until its stdin closes, so it cannot outlive the sidecar. */
const COMMAND_BY_PLATFORM: Partial<Record<NodeJS.Platform, SystemCommand>> = {
  darwin: ['/usr/bin/caffeinate', '-i', '/bin/cat'],
  win32: createPowerShellCommand(WINDOWS_SCRIPT),
};

/** Returns the function that releases the wake lock. */
export function acquireWakeLock(command = COMMAND_BY_PLATFORM[process.platform]): () => void {
  if (!command) return () => undefined;
  const [executablePath, ...args] = command;
  const child = spawn(executablePath, args, {
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  });
  // The transfer continues where a policy blocks the command.
  child.on('error', () => undefined);
  return () => child.stdin.destroy();
}

export function preventSleepDuringTransfers(
  engine: LocalEngine,
  acquireLock = acquireWakeLock,
): void {
  let releaseLock: (() => void) | null = null;
  engine.subscribe(() => {
    const { outgoingTransfer, incomingTransfer } = engine.getState();
    if (needsWakeLock(outgoingTransfer) || needsWakeLock(incomingTransfer)) {
      releaseLock ??= acquireLock();
    } else {
      releaseLock?.();
      releaseLock = null;
    }
  });
}

/** Excludes a pending request, so that no peer can start processes here without consent. */
function needsWakeLock(transfer: TransferState | null): boolean {
  return transfer !== null && transfer.status !== 'pending' && !isEndedStatus(transfer.status);
}
