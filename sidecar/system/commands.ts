import { execFileSync } from 'node:child_process';
import { win32 } from 'node:path';

import { tryOperation } from '../adapters/systemErrors';

const COMMAND_TIMEOUT_MS = 5000;

/** The executable's path is absolute, so that no program in the search path can replace it. */
export type SystemCommand = [executablePath: string, ...args: string[]];

export function createPowerShellCommand(script: string): SystemCommand {
  const systemRoot = process.env.SystemRoot ?? 'C:\\Windows';
  const executablePath = win32.join(systemRoot, 'System32/WindowsPowerShell/v1.0/powershell.exe');
  return [executablePath, '-NoProfile', '-NonInteractive', '-Command', script];
}

/** Returns the trimmed stdout, or `null` if the command fails or prints nothing. */
export function readCommandOutput([executablePath, ...args]: SystemCommand): string | null {
  const output = tryOperation(() =>
    execFileSync(executablePath, args, {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
      timeout: COMMAND_TIMEOUT_MS,
      windowsHide: true,
    }),
  );
  return output?.trim() || null;
}
