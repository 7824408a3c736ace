import type { Clock } from '../interfaces/clock';
import { MAX_DECLINE_COUNT, RATE_LIMIT_WINDOW_MS } from '../protocol/constants';

/** Stops an address from asking again and again after the user has declined. */
export class DeclineRateLimiter {
  private declines: { ip: string; time: number; startsLimit: boolean }[] = [];

  constructor(private readonly clock: Pick<Clock, 'getMonotonicTime'>) {}

  recordDecline(ip: string): void {
    const startsLimit = this.getRecentDeclines(ip).length + 1 >= MAX_DECLINE_COUNT;
    this.declines.push({ ip, time: this.clock.getMonotonicTime(), startsLimit });
  }

  isLimited(ip: string): boolean {
    return this.getRecentDeclines(ip).some((decline) => decline.startsLimit);
  }

  private getRecentDeclines(ip: string) {
    const windowStart = this.clock.getMonotonicTime() - RATE_LIMIT_WINDOW_MS;
    this.declines = this.declines.filter((decline) => decline.time > windowStart);
    return this.declines.filter((decline) => decline.ip === ip);
  }
}
