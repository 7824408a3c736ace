import type { Clock, Timer } from '../interfaces/clock';
import type { EngineState, StateListener } from './types';

const COALESCING_INTERVAL_MS = 100;

type StateKey = keyof EngineState;

/** Holds the engine's state and tells listeners which fields changed. */
export class StateStore {
  private readonly listeners = new Set<StateListener>();
  private readonly scheduledFields = new Map<StateKey, () => EngineState[StateKey]>();
  private undeliveredChanges: Partial<EngineState>[] = [];
  private flushTimer: Timer | null = null;

  constructor(
    private state: EngineState,
    private readonly clock: Clock,
    private readonly reportError: (error: unknown) => void,
  ) {}

  getState(): EngineState {
    return this.state;
  }

  subscribe(listener: StateListener): () => void {
    this.listeners.add(listener);
    listener(this.state);
    return () => this.listeners.delete(listener);
  }

  /** Publishes `changes` now, together with every scheduled field. */
  update(changes: Partial<EngineState>): void {
    const allChanges = { ...this.takeScheduledChanges(), ...changes };
    if (Object.keys(allChanges).length === 0) return;
    this.state = { ...this.state, ...allChanges };
    this.undeliveredChanges.push(allChanges);
    if (this.undeliveredChanges.length === 1) this.deliverChanges();
  }

  /** For frequent changes: `computeValue` runs once per interval, however often this is called. */
  scheduleUpdate<Key extends StateKey>(key: Key, computeValue: () => EngineState[Key]): void {
    this.scheduledFields.set(key, computeValue);
    this.flushTimer ??= this.clock.startTimer(COALESCING_INTERVAL_MS, () => this.flush());
  }

  flush(): void {
    this.update({});
  }

  /** A listener may call `update`. Its changes are queued, so all listeners see the same order. */
  private deliverChanges(): void {
    for (const changes of this.undeliveredChanges) {
      for (const listener of this.listeners) {
        try {
          listener(changes);
        } catch (error) {
          this.reportError(error);
        }
      }
    }
    this.undeliveredChanges = [];
  }

  private takeScheduledChanges(): Partial<EngineState> {
    this.flushTimer?.cancel();
    this.flushTimer = null;
    const fields = [...this.scheduledFields];
    this.scheduledFields.clear();
    return Object.fromEntries(fields.map(([key, computeValue]) => [key, computeValue()]));
  }
}
