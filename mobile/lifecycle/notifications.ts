import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { notificationText } from '@sidehop/ui';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Alert, NotificationContent, OngoingContent } from './types';

const ALERT_TOPICS: Alert['topic'][] = ['send', 'receive', 'receiver'];
const STOP_ACTION_ID = 'stop';

const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: notificationText.alertChannel,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ONGOING_CHANNEL: AndroidChannel = {
  id: 'ongoing',
  name: notificationText.ongoingChannel,
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

/** Notifee parses the title and body as HTML on Android, and a peer chooses its own name. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function buildNotification(
  { title, body }: NotificationContent,
  channel: AndroidChannel,
  androidOptions?: NotificationAndroid,
): Promise<Notification> {
  return {
    title: escapeText(title),
    body: escapeText(body),
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel(channel),
      smallIcon: 'ic_notification',
      color: Constants.expoConfig?.primaryColor,
      pressAction: { id: 'default' },
      ...androidOptions,
    },
  };
}

export async function showAlert(alert: Alert): Promise<void> {
  // Without the permission, iOS rejects the request.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
  const notification = await buildNotification(alert, ALERT_CHANNEL);
  await notifee.displayNotification({ ...notification, id: alert.topic });
}

export function clearAlerts(): Promise<void> {
  return notifee.cancelDisplayedNotifications(ALERT_TOPICS);
}

/** Starts Android's foreground service, or updates its notification. */
export async function showOngoingNotification(content: OngoingContent): Promise<void> {
  const { percent, transferId } = content;
  const actionTitle = transferId === null ? notificationText.turnOff : notificationText.cancel;
  const notification = await buildNotification(content, ONGOING_CHANNEL, {
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    progress: percent === null ? undefined : { max: 100, current: percent },
    actions: [{ title: actionTitle, pressAction: { id: STOP_ACTION_ID } }],
  });
  const data = transferId === null ? undefined : { transferId };
  await notifee.displayNotification({ ...notification, id: 'ongoing', data });
}

/** `onStop` gets the `transferId` that the ongoing notification showed when its button was pressed. */
export function subscribeToStopAction(onStop: (transferId: string | null) => Promise<void>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.ACTION_PRESS || detail.pressAction?.id !== STOP_ACTION_ID) return;
    const transferId = detail.notification?.data?.transferId;
    await onStop(typeof transferId === 'string' ? transferId : null);
  }
  notifee.onForegroundEvent((event) => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);
}
