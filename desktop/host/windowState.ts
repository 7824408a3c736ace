import { type Engine, type EngineState, INITIAL_ENGINE_STATE } from '@sidehop/core';
import { desktopText } from '@sidehop/ui';

import { nativeHost } from './nativeHost';

function getExitWarning({ outgoingTransfer, incomingTransfer }: EngineState): string {
  const statuses = [outgoingTransfer?.status, incomingTransfer?.status];
  return statuses.includes('transferring') ? desktopText.exitWarning : '';
}

/** Makes the host ask before it exits during a transfer, and signal each incoming request. */
export function synchronizeWindow(engine: Engine): void {
  let state = INITIAL_ENGINE_STATE;
  // `null` forces the first call, because the host keeps its warning when JavaScript reloads.
  let exitWarning: string | null = null;

  engine.subscribe((changes) => {
    const request = changes.incomingTransfer;
    if (request?.status === 'pending' && request.id !== state.incomingTransfer?.id) {
      nativeHost.requestAttention();
    }
    state = { ...state, ...changes };
    if (exitWarning === getExitWarning(state)) return;
    exitWarning = getExitWarning(state);
    nativeHost.setExitWarning(exitWarning);
  });
}
