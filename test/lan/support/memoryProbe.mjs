// Loaded into a headless device, where it answers `measureLiveBytes`.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

process.on('SIGUSR2', () => {
  // Buffers are freed in the background, and the second collection waits for that.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  writeFileSync(join(tmpdir(), `sidehop-memory-${process.pid}`), String(heapUsed + external));
});
