import { Condition } from '@sidehop/core';

import type { DeviceEvent } from './messages';

const DEFAULT_TIMEOUT_MS = 45_000;

type EventName = DeviceEvent['event'];
type NamedEvent<Name extends EventName> = Extract<DeviceEvent, { event: Name }>;

interface WaitOptions<Name extends EventName> {
  isMatch?: (event: NamedEvent<Name>) => boolean;
  timeoutMs?: number;
}

export class EventQueue {
  /** The events that no `waitForEvent` has taken, oldest first. */
  readonly unreadEvents: DeviceEvent[] = [];
  private readonly condition = new Condition();
  private endReason: string | null = null;

  pushEvent(event: DeviceEvent): void {
    this.unreadEvents.push(event);
    this.condition.notifyAll();
  }

  /** No more events will arrive. */
  endEvents(reason: string): void {
    this.endReason = reason;
    this.condition.notifyAll();
  }

  /** Takes the oldest matching event, which may have arrived before the call. */
  async waitForEvent<Name extends EventName>(
    name: Name,
    { isMatch = () => true, timeoutMs = DEFAULT_TIMEOUT_MS }: WaitOptions<Name> = {},
  ): Promise<NamedEvent<Name>> {
    const findIndex = () =>
      this.unreadEvents.findIndex(
        (event) => event.event === name && isMatch(event as NamedEvent<Name>),
      );
    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      this.condition.notifyAll();
    }, timeoutMs);
    await this.condition.waitUntil(
      () => findIndex() >= 0 || hasTimedOut || this.endReason !== null,
    );
    clearTimeout(timeout);

    const index = findIndex();
    if (index >= 0) return this.unreadEvents.splice(index, 1)[0] as NamedEvent<Name>;
    const reason = this.endReason ?? `timeout after ${timeoutMs} ms`;
    throw new Error(`No ${name} event: ${reason}. Unread: ${JSON.stringify(this.unreadEvents)}`);
  }
}
