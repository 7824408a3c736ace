import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readMemoryBytes, resetPeakMemory } from '@sidehop/dev/lan/processMemory';

import { waitUntil } from './transferSteps';

/** A `commandPrefix` for a device that `measureLiveBytes` is called on. */
export const MEMORY_PROBE_PREFIX = [
  'env',
  'NODE_OPTIONS=--expose-gc --import=./test/lan/support/memoryProbe.mjs',
];

/** Returns a function that gives the peak of the resident memory, over its value at this call. */
export function trackMemoryGrowth({ driver }) {
  const idleBytes = resetPeakMemory(driver.pid);
  return () => readMemoryBytes(driver.pid, 'VmHWM') - idleBytes;
}

/** The JavaScript objects and buffers that survive a garbage collection. */
export async function measureLiveBytes({ driver }) {
  const reportPath = join(tmpdir(), `sidehop-memory-${driver.pid}`);
  rmSync(reportPath, { force: true });
  process.kill(driver.pid, 'SIGUSR2');
  const report = await waitUntil(() => existsSync(reportPath) && readFileSync(reportPath, 'utf8'));
  rmSync(reportPath);
  return Number(report);
}

/** User and system time of all threads. Unlike the elapsed time, it ignores other processes. */
export function countCpuTicks({ driver }) {
  const stat = readFileSync(`/proc/${driver.pid}/stat`, 'utf8');
  const [userTicks, systemTicks] = stat.split(') ')[1].split(' ').slice(11, 13).map(Number);
  return userTicks + systemTicks;
}

/** Sockets included. */
export function countFileDescriptors({ driver }) {
  return readdirSync(`/proc/${driver.pid}/fd`).length;
}
