import { readFileSync, writeFileSync } from 'node:fs';

/** `VmRSS` is the resident memory of a process now, and `VmHWM` its peak. */
export function readMemoryBytes(pid: number, field: 'VmRSS' | 'VmHWM'): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Number(new RegExp(`${field}:\\s+(\\d+) kB`).exec(status)?.[1]) * 1024;
}

/** Lowers the recorded peak to the current resident memory, and returns that. */
export function resetPeakMemory(pid: number): number {
  writeFileSync(`/proc/${pid}/clear_refs`, '5');
  return readMemoryBytes(pid, 'VmRSS');
}
