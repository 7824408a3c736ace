import {
  Mutex,
  SidehopError,
  type EngineAdapters,
  type LocalEngine,
  type Timer,
} from '@sidehop/core';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { AndroidBackgroundExecution } from './androidBackgroundExecution';
import { IosBackgroundExecution } from './iosBackgroundExecution';
import { getNewAlerts } from './notificationContent';
import { clearAlerts, showAlert } from './notifications';
import type { BackgroundExecution } from './types';

/**
 * Follows the engine and the app's state for the life of the process. It is not a component,
 * because Android unmounts the interface when its task is closed and keeps the service running.
 */
export function startLifecycle(
  engine: LocalEngine,
  { clock, crashReporter }: Pick<EngineAdapters, 'clock' | 'crashReporter'>,
): void {
  const execution: BackgroundExecution =
    Platform.OS === 'android'
      ? new AndroidBackgroundExecution(engine, clock)
      : new IosBackgroundExecution(engine);
  const mutex = new Mutex();
  let previousState = engine.getState();
  /** `null` while the app is on screen. */
  let backgroundTimer: Timer | null = null;

  /** The order matters: a result must be shown before background execution ends. */
  function enqueueTask(task: () => Promise<void>): void {
    mutex.runExclusive(task).catch((error: unknown) => {
      // The engine's state already shows an expected failure.
      if (!(error instanceof SidehopError)) crashReporter.reportError(error);
    });
  }

  function handleStateChange(appState: AppStateStatus): void {
    const state = engine.getState();
    const alerts = backgroundTimer ? getNewAlerts(previousState, state) : [];
    previousState = state;
    for (const alert of alerts) enqueueTask(() => showAlert(alert));
    enqueueTask(() => execution.update(state, appState));
  }

  function enterBackground(): void {
    backgroundTimer ??= clock.startTimer(execution.timeLimitMs, () =>
      enqueueTask(() => execution.handleTimeLimit()),
    );
  }

  function leaveBackground(): void {
    if (!backgroundTimer) return;
    backgroundTimer.cancel();
    backgroundTimer = null;
    if (engine.getState().startup.status !== 'ready') return;
    enqueueTask(() => engine.refreshNetwork());
    enqueueTask(() => execution.resume());
    enqueueTask(clearAlerts);
  }

  engine.subscribe(() => handleStateChange(AppState.currentState));
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') enterBackground();
    if (appState === 'active') leaveBackground();
    handleStateChange(appState);
  });
}
