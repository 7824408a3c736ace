// Replaces notifee's native module, so that its own JavaScript validates every notification.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const NOTIFICATION_EVENT_NAME = 'app.notifee.notification-event';
const ACTION_PRESS_EVENT_TYPE = 2;

function createInitialState() {
  return {
    /** -1 is undetermined, 0 denied and 1 granted. */
    authorizationStatus: 1,
    channelIds: new Set<string>(),
    notifications: new Map(),
    /** The id of the foreground service's notification; `null` while the service is stopped. */
    serviceNotificationId: null,
  };
}

export const notificationCenter = createInitialState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createInitialState());
}

/** Presses the first button of `notification`. In the background, Android starts a headless task. */
export function pressNotificationAction(notification, appState) {
  const { pressAction } = notification.android.actions[0];
  const event = { type: ACTION_PRESS_EVENT_TYPE, detail: { notification, pressAction } };
  if (appState === 'active') DeviceEventEmitter.emit(NOTIFICATION_EVENT_NAME, event);
  else AppRegistry.startHeadlessTask(1, NOTIFICATION_EVENT_NAME, event);
}

async function cancelNotifications(ids) {
  for (const id of ids) notificationCenter.notifications.delete(id);
}

async function getNotificationSettings() {
  return { authorizationStatus: notificationCenter.authorizationStatus };
}

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  requestPermission: getNotificationSettings,
  cancelAllNotificationsWithIds: cancelNotifications,
  cancelDisplayedNotificationsWithIds: cancelNotifications,
  async createChannel({ id }) {
    notificationCenter.channelIds.add(id);
  },
  async displayNotification(notification) {
    const { id, android } = notification;
    if (Platform.OS === 'ios' && notificationCenter.authorizationStatus < 1) {
      throw new Error('Notifications are not allowed for this application');
    }
    // Android drops a notification whose channel does not exist.
    if (android && !notificationCenter.channelIds.has(android.channelId)) return;
    notificationCenter.notifications.set(id, notification);
    if (android?.asForegroundService) notificationCenter.serviceNotificationId = id;
  },
  async stopForegroundService() {
    notificationCenter.notifications.delete(notificationCenter.serviceNotificationId);
    notificationCenter.serviceNotificationId = null;
  },
};
