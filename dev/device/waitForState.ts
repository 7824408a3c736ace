import { Condition, type EngineState, type LocalEngine } from '@sidehop/core';

export async function waitForState(
  engine: LocalEngine,
  isMatch: (state: EngineState) => boolean,
): Promise<EngineState> {
  const condition = new Condition();
  const unsubscribe = engine.subscribe(() => condition.notifyAll());
  await condition.waitUntil(() => isMatch(engine.getState()));
  unsubscribe();
  return engine.getState();
}
