import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts Node with `args` as a desktop host does, and reads the endpoint from the first line. */
export async function spawnSidecar(args: string[], options = {}) {
  const child = spawn(process.execPath, args, { stdio: ['pipe', 'pipe', 'inherit'], ...options });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const close = () => {
    child.stdin.destroy();
    return exitCode;
  };
  for await (const line of createInterface({ input: child.stdout })) {
    return { endpoint: JSON.parse(line), child, exitCode, close };
  }
  throw new Error(`The sidecar exited with code ${await exitCode} before its first line`);
}

/** Receives into `<directory>/downloads`. The working directory must be the repository's root. */
export function spawnStandInSidecar(directory: string, platform = 'macos') {
  return spawnSidecar(['--import', 'tsx', 'test/sidecar/standInMain.ts', directory, platform]);
}
