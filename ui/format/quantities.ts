import { common } from '../text/common';

const { units } = common;
const BYTES_PER_MEGABYTE = 1_000_000;

function roundForDisplay(value: number): number {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Uses decimal units, as phones and macOS do. */
function scaleBytes(byteCount: number) {
  let exponent = 0;
  while (
    roundForDisplay(byteCount / 1000 ** exponent) >= 1000 &&
    exponent < units.bytes.length - 1
  ) {
    exponent += 1;
  }
  return { value: roundForDisplay(byteCount / 1000 ** exponent), unit: units.bytes[exponent] };
}

export function formatBytes(byteCount: number): string {
  const { value, unit } = scaleBytes(byteCount);
  return `${value} ${unit}`;
}

/** Names a unit that both numbers share only once: "1.5 of 2.3 GB". */
export function formatByteProgress(byteCount: number, totalBytes: number): string {
  const { value, unit } = scaleBytes(byteCount);
  const part = unit === scaleBytes(totalBytes).unit ? String(value) : formatBytes(byteCount);
  return common.partOfTotal(part, formatBytes(totalBytes));
}

export function formatSpeed(bytesPerSecond: number): string {
  const value = roundForDisplay(bytesPerSecond / BYTES_PER_MEGABYTE);
  return `${value.toFixed(value < 100 ? 1 : 0)} ${units.megabytesPerSecond}`;
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.ceil(seconds);
  if (wholeSeconds < 100) return `${wholeSeconds} ${units.seconds}`;
  const minutes = Math.round(wholeSeconds / 60);
  if (minutes < 60) return `${minutes} ${units.minutes}`;
  return `${Math.floor(minutes / 60)} ${units.hours} ${minutes % 60} ${units.minutes}`;
}
