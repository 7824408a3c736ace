import { formatCount } from '../text/plural';
import {
  formatByteProgress,
  formatBytes,
  formatCountdown,
  formatDuration,
  formatSpeed,
} from './quantities';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [842_000, '842 KB'],
  [999_500, '1 MB'],
  [4_400_000, '4.4 MB'],
  [99_960_000, '100 MB'],
  [2 ** 32 + 1, '4.3 GB'],
  [Number.MAX_SAFE_INTEGER, '9 PB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [1.5e9, 2.3e9, '1.5 of 2.3 GB'],
  [972e6, 1.2e9, '972 MB of 1.2 GB'],
  [0, 0, '0 of 0 B'],
])('formats %d of %d bytes as %s', (byteCount, totalBytes, expected) => {
  expect(formatByteProgress(byteCount, totalBytes)).toBe(expected);
});

it.each([
  [0, '0.0 MB/s'],
  [86_400_000, '86.4 MB/s'],
  [1.2e9, '1200 MB/s'],
])('formats %d bytes a second as %s', (bytesPerSecond, expected) => {
  expect(formatSpeed(bytesPerSecond)).toBe(expected);
});

it.each([
  [300, '5:00'],
  [61, '1:01'],
  [0, '0:00'],
])('formats a countdown of %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

it.each([
  [0.2, '1 s'],
  [60, '60 s'],
  [150, '3 min'],
  [3599, '1 h 0 min'],
  [5400, '1 h 30 min'],
])('formats a duration of %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [999, '999'],
  [1000, '1,000'],
  [1_200_000, '1,200,000'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
