import type { EngineState, LocalEngine } from '@sidehop/core';
import { notificationText } from '@sidehop/ui';
import type { AppStateStatus } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';
import { getActiveTransfers, needsBackgroundExecution } from './activeWork';
import { showAlert } from './notifications';
import type { BackgroundExecution } from './types';

/** Asks for background time while the engine has work, and listens again after a suspension. */
export class IosBackgroundExecution implements BackgroundExecution {
  /** iOS suspends the app after about 30 s. */
  readonly timeLimitMs = 15_000;

  private hasBackgroundTime = false;

  constructor(private readonly engine: LocalEngine) {}

  async update(state: EngineState, appState: AppStateStatus): Promise<void> {
    // Asks as early as `inactive`: the app may be suspended before JavaScript sees `background`.
    const needsBackgroundTime = appState !== 'active' && needsBackgroundExecution(state);
    if (needsBackgroundTime === this.hasBackgroundTime) return;
    this.hasBackgroundTime = needsBackgroundTime;
    if (needsBackgroundTime) await sidehopNative.beginBackgroundTime();
    else await sidehopNative.endBackgroundTime();
  }

  resume(): Promise<void> {
    return this.engine.restartListener();
  }

  async handleTimeLimit(): Promise<void> {
    const transfers = getActiveTransfers(this.engine.getState());
    const transfer = transfers.find(({ status }) => status === 'transferring');
    if (transfer) await showAlert({ ...notificationText.iosTimeLimit, topic: transfer.direction });
  }
}
