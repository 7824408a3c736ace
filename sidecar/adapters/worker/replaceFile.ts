import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { flushDirectory } from './flushDirectory';
import { retryWhileLocked } from './rename';

/** Atomically and durably replaces a private file. Calls for one `path` must not overlap. */
export function replaceFile({ path, text }: { path: string; text: string }): void {
  const directory = dirname(path);
  const temporaryPath = `${path}.tmp`;
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  // Node's fast path for a string ignores `flush`.
  writeFileSync(temporaryPath, Buffer.from(text), { mode: 0o600, flush: true });
  retryWhileLocked(() => renameSync(temporaryPath, path));
  flushDirectory(directory);
}
