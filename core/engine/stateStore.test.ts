import { ManualClock } from '@sidehop/dev/memory/manualClock';
import { describe, expect, it, vi } from 'vitest';

import { INITIAL_ENGINE_STATE } from './initialState';
import { StateStore } from './stateStore';

function createStore(firstListener = vi.fn()) {
  const clock = new ManualClock();
  const reportError = vi.fn();
  const store = new StateStore(INITIAL_ENGINE_STATE, clock, reportError);
  const events = [];
  store.subscribe(firstListener);
  store.subscribe((changes) => events.push(changes));
  return { store, clock, reportError, snapshot: events.shift(), events };
}

describe('StateStore', () => {
  it('gives a new listener the whole state', () => {
    expect(createStore().snapshot).toEqual(INITIAL_ENGINE_STATE);
  });

  it('coalesces scheduled updates into one event', async () => {
    const { store, clock, events } = createStore();

    store.scheduleUpdate('historyRevision', () => 1);
    store.scheduleUpdate('historyRevision', () => 2);
    await clock.advance(100);

    expect(events).toEqual([{ historyRevision: 2 }]);
  });

  it("delivers a listener's own update after the one that caused it", () => {
    const { store, events } = createStore(({ historyRevision }) => {
      if (historyRevision === 1) store.update({ historyRevision: 2 });
    });

    store.update({ historyRevision: 1 });

    expect(events).toEqual([{ historyRevision: 1 }, { historyRevision: 2 }]);
  });

  it('reports a listener that throws, and still calls the next', () => {
    const error = new Error('listener failed');
    const { store, events, reportError } = createStore(({ historyRevision }) => {
      if (historyRevision === 1) throw error;
    });

    store.update({ historyRevision: 1 });

    expect(reportError).toHaveBeenCalledWith(error);
    expect(events).toEqual([{ historyRevision: 1 }]);
  });
});
