import { Condition, type LocalEngine, SidehopError } from '@sidehop/core';

/** Rejects with the error code of a failed start-up. */
export async function waitForStartup(engine: LocalEngine): Promise<void> {
  const condition = new Condition();
  const unsubscribe = engine.subscribe(() => condition.notifyAll());
  await condition.waitUntil(() => ['ready', 'failed'].includes(engine.getState().startup.status));
  unsubscribe();
  const { startup } = engine.getState();
  if (startup.status === 'failed') {
    throw new SidehopError(startup.errorCode, `Start-up failed with ${startup.errorCode}`);
  }
}
