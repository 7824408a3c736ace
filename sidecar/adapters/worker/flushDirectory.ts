import { closeSync, fsyncSync, openSync } from 'node:fs';

import { tryOperation } from '../systemErrors';

/** Makes renames durable where that is possible: Windows and some network volumes refuse it. */
export function flushDirectory(directory: string): void {
  const descriptor = tryOperation(() => openSync(directory, 'r'));
  if (descriptor === null) return;
  tryOperation(() => fsyncSync(descriptor));
  closeSync(descriptor);
}
