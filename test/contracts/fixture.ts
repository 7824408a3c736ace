// The contract suites use the global `describe`, `it` and `expect`, so both Vitest and Jest run them.

import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4000;

/** Creates the adapter under test, and whatever the suite needs around it, for one test. */
export type CreateFixture<Fixture> = () =>
  (Fixture & { dispose?: () => unknown }) | Promise<Fixture & { dispose?: () => unknown }>;

/** Returns an object whose fields are replaced before each test of the enclosing `describe`. */
export function registerFixture<Fixture extends object>(createFixture: CreateFixture<Fixture>) {
  const fixture = {} as Fixture & { dispose?: () => unknown };
  beforeEach(async () => {
    Object.assign(fixture, await createFixture());
  });
  afterEach(async () => {
    await fixture.dispose?.();
  });
  return fixture as Fixture;
}

/** Returns a function that schedules its argument to be closed after the current test. */
export function registerCleanup() {
  const resources = [];
  afterEach(async () => {
    for (const resource of resources.splice(0)) await resource?.close();
  });
  return <Resource>(resource: Resource) => {
    resources.push(resource);
    return resource;
  };
}

export async function waitUntil(isSatisfied: () => boolean) {
  for (let pollCount = 0; !isSatisfied(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Timeout while waiting for ${isSatisfied}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function expectErrorCode(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({ name: 'SidehopError', code });
}
