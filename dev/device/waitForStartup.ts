import { type LocalEngine, SidehopError } from '@sidehop/core';

import { waitForState } from './waitForState';

/** Rejects with the error code of a failed start-up. */
export async function waitForStartup(engine: LocalEngine): Promise<void> {
  const { startup } = await waitForState(engine, (state) =>
    ['ready', 'failed'].includes(state.startup.status),
  );
  if (startup.status === 'failed') {
    throw new SidehopError(startup.errorCode, `Start-up failed with ${startup.errorCode}`);
  }
}
