/** 09:41 local time. Screenshots and screen tests fix the clock at it. */
export const SAMPLE_NOW = new Date(2026, 2, 18, 9, 41).getTime();

/** Returns the epoch milliseconds of a local time of day, `dayCount` days before `SAMPLE_NOW`. */
export function getPastTime(dayCount: number, hours: number, minutes: number): number {
  const date = new Date(SAMPLE_NOW);
  date.setDate(date.getDate() - dayCount);
  return date.setHours(hours, minutes);
}

/** Returns the epoch milliseconds `seconds` after `SAMPLE_NOW`, or before it if negative. */
export function getRelativeTime(seconds: number): number {
  return SAMPLE_NOW + seconds * 1000;
}
