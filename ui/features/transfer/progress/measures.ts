import type { TransferState } from '@sidehop/core';

export function getFraction(part: number, total: number): number {
  return total > 0 ? part / total : 0;
}

/** Rounds down, so that 100% means done. A transfer of empty files advances by file. */
export function getPercentage({
  sentBytes,
  totalBytes,
  doneCount,
  fileCount,
}: TransferState): number {
  const percentage =
    totalBytes > 0
      ? getFraction(100 * sentBytes, totalBytes)
      : getFraction(100 * doneCount, fileCount);
  return Math.floor(percentage);
}

/** `null` while no bytes move. */
export function estimateRemainingSeconds({
  sentBytes,
  totalBytes,
  bytesPerSecond,
}: TransferState): number | null {
  return bytesPerSecond > 0 ? (totalBytes - sentBytes) / bytesPerSecond : null;
}
