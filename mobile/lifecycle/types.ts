import type { EngineState } from '@sidehop/core';
import type { AppStateStatus } from 'react-native';

/** Keeps the engine running while the app is not on screen, in the way that one system allows. */
export interface BackgroundExecution {
  /** Called after every change of either state, one call at a time. */
  update(state: EngineState, appState: AppStateStatus): Promise<void>;
  /** Called when the app is on screen again after it was in the background. */
  resume(): Promise<void>;
  /** How long the app may stay in the background, less a margin for `handleTimeLimit` to finish. */
  readonly timeLimitMs: number;
  handleTimeLimit(): Promise<void>;
}

export interface NotificationContent {
  title: string;
  body: string;
}

/** Tells the user about an event that happened in the background. */
export interface Alert extends NotificationContent {
  /** An alert replaces the previous one with the same `topic`. */
  topic: 'send' | 'receive' | 'receiver';
}

/** The notification of Android's foreground service. */
export interface OngoingContent extends NotificationContent {
  /** `null` while no bytes flow. */
  percent: number | null;
  /** The transfer that Cancel ends; `null` in idle receive mode. */
  transferId: string | null;
}
