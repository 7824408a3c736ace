import type { Clock } from '@sidehop/core';

import { type CreateFixture, registerFixture } from './fixture';

interface ClockFixture {
  clock: Clock;
  /** Lets the clock's time pass until `isSatisfied` returns `true`. */
  advanceUntil: (isSatisfied: () => boolean) => Promise<unknown>;
}

export function describeClockContract(name: string, createFixture: CreateFixture<ClockFixture>) {
  describe(`Clock contract: ${name}`, () => {
    const fixture = registerFixture(createFixture);

    function startTimers(delaysMs: number[]) {
      const elapsedDelaysMs = [];
      const timers = delaysMs.map((delayMs) =>
        fixture.clock.startTimer(delayMs, () => elapsedDelaysMs.push(delayMs)),
      );
      return { timers, elapsedDelaysMs };
    }

    it('never calls a callback synchronously', () => {
      expect(startTimers([0]).elapsedDelaysMs).toEqual([]);
    });

    it('calls each callback once', async () => {
      const { elapsedDelaysMs } = startTimers([1, 20]);

      await fixture.advanceUntil(() => elapsedDelaysMs.includes(20));

      expect(elapsedDelaysMs).toEqual([1, 20]);
    });

    it('does not call the callback of a cancelled timer', async () => {
      const { timers, elapsedDelaysMs } = startTimers([1, 20]);

      timers[0].cancel();
      await fixture.advanceUntil(() => elapsedDelaysMs.includes(20));

      expect(elapsedDelaysMs).toEqual([20]);
    });

    it.each(['getTime', 'getMonotonicTime'])(
      'advances %s while a timer runs',
      async (methodName) => {
        const startTime = fixture.clock[methodName]();
        const { elapsedDelaysMs } = startTimers([20]);

        await fixture.advanceUntil(() => elapsedDelaysMs.includes(20));

        expect(fixture.clock[methodName]()).toBeGreaterThan(startTime);
      },
    );

    it('yields without being advanced', async () => {
      await expect(fixture.clock.yieldToEventLoop()).resolves.toBeUndefined();
    });
  });
}
