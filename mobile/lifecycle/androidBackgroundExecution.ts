import notifee from '@notifee/react-native';
import type { Clock, EngineState, LocalEngine } from '@sidehop/core';
import { notificationText } from '@sidehop/ui';
import { Platform, type AppStateStatus } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';
import { getActiveTransfers } from './activeWork';
import { getOngoingContent, shouldReplaceContent } from './notificationContent';
import { showAlert, showOngoingNotification, subscribeToStopAction } from './notifications';
import type { BackgroundExecution, OngoingContent } from './types';

const ANDROID_15_API_LEVEL = 35;

/** Runs a foreground service, and holds the CPU and Wi-Fi locks, while the engine has work. */
export class AndroidBackgroundExecution implements BackgroundExecution {
  /** Android 15 kills an app whose `dataSync` service outlasts six hours in the background. */
  readonly timeLimitMs = (6 * 60 - 10) * 60_000;

  /** `null` while the service is stopped. */
  private lastPost: { content: OngoingContent; time: number } | null = null;

  constructor(
    private readonly engine: LocalEngine,
    private readonly clock: Clock,
  ) {
    // React Native runs JavaScript timers in the background only while this task is pending.
    notifee.registerForegroundService(() => new Promise(() => {}));
    subscribeToStopAction((transferId) => this.handleStopAction(transferId));
  }

  async update(state: EngineState, appState: AppStateStatus): Promise<void> {
    const content = getOngoingContent(state);
    if (!this.lastPost) {
      // From Android 12, a service cannot start in the background. It starts on return instead.
      if (content && appState === 'active') await this.startService(content);
    } else if (!content) {
      await this.stopService();
    } else {
      const elapsedMs = this.clock.getMonotonicTime() - this.lastPost.time;
      if (shouldReplaceContent(this.lastPost.content, content, elapsedMs)) {
        await this.postContent(content);
      }
    }
  }

  /** A notification stays hidden until it is posted again after the user grants the permission. */
  async resume(): Promise<void> {
    if (this.lastPost) await this.postContent(this.lastPost.content);
  }

  async handleTimeLimit(): Promise<void> {
    if (!this.lastPost || Number(Platform.Version) < ANDROID_15_API_LEVEL) return;
    const transfers = getActiveTransfers(this.engine.getState());
    await Promise.all(transfers.map(({ id }) => this.engine.cancelTransfer(id)));
    await this.engine.stopReceiving();
    await showAlert({ ...notificationText.androidTimeLimit, topic: 'receiver' });
  }

  private async handleStopAction(transferId: string | null): Promise<void> {
    const activeIds = getActiveTransfers(this.engine.getState()).map(({ id }) => id);
    if (transferId === null) await this.engine.stopReceiving();
    else if (activeIds.includes(transferId)) await this.engine.cancelTransfer(transferId);
  }

  private async postContent(content: OngoingContent): Promise<void> {
    this.lastPost = { content, time: this.clock.getMonotonicTime() };
    await showOngoingNotification(content);
  }

  private async startService(content: OngoingContent): Promise<void> {
    await Promise.all([this.postContent(content), sidehopNative.acquireWakeLocks()]);
  }

  private async stopService(): Promise<void> {
    this.lastPost = null;
    await Promise.all([notifee.stopForegroundService(), sidehopNative.releaseWakeLocks()]);
    // Resolving the service's task would not end it on React Native 0.81's new architecture.
    await sidehopNative.finishHeadlessTasks();
  }
}
