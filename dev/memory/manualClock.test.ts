import { waitForDuration } from '@sidehop/core';
import { expect, it, vi } from 'vitest';

import { ManualClock } from './manualClock';

it('fires due timers in order, each at its own time', async () => {
  const clock = new ManualClock();
  const firedAt = [];
  for (const delayMs of [30, 10, 31, 20]) {
    clock.startTimer(delayMs, () => firedAt.push(clock.getMonotonicTime()));
  }

  await clock.advance(30);

  expect(firedAt).toEqual([10, 20, 30]);
});

it('does not fire a cancelled timer', async () => {
  const clock = new ManualClock();
  const callback = vi.fn();
  clock.startTimer(10, callback).cancel();

  await clock.advance(10);

  expect(callback).not.toHaveBeenCalled();
});

it('lets a task yield between two timers without losing time', async () => {
  const clock = new ManualClock();
  async function runTask() {
    await waitForDuration(clock, 10);
    for (let index = 0; index < 3; index++) await clock.yieldToEventLoop();
    await waitForDuration(clock, 10);
  }

  await clock.advanceUntilSettled(runTask());

  expect(clock.getMonotonicTime()).toBe(20);
});

it('rejects if a condition stays false', async () => {
  await expect(new ManualClock().advanceUntil(() => false, 500)).rejects.toThrow('500 ms');
});
