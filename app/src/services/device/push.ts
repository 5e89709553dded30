import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { PushMessage, PushPermission, PushService } from './push-service';

const CHANNEL_ID = 'drops';

const listeners = new Set<(message: PushMessage) => void>();

function announce(notification: Notification | undefined): void {
  const { title = '', body = '', data } = notification ?? {};
  const productId = data?.productId;
  if (typeof productId === 'string')
    listeners.forEach(listener => listener({ title, body, productId }));
}

async function handle({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) announce(detail.notification);
}

// Android wants this registered before any screen, and sends a press here while the app is away.
notifee.onBackgroundEvent(handle);

function permissionOf({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const push: PushService = {
  register: async () => permissionOf(await notifee.requestPermission()),
  getPermission: async () => permissionOf(await notifee.getNotificationSettings()),

  onMessage(listener) {
    listeners.add(listener);
    const stop = notifee.onForegroundEvent(handle);
    void notifee.getInitialNotification().then(initial => announce(initial?.notification));
    return () => {
      listeners.delete(listener);
      stop();
    };
  },

  async schedule(alarms, topic) {
    await notifee.cancelTriggerNotifications();
    if (alarms.length === 0) return;
    const channelId = await notifee.createChannel({
      id: CHANNEL_ID,
      name: topic,
      importance: AndroidImportance.HIGH,
    });
    const { android } = await notifee.getNotificationSettings();
    const type =
      android.alarm === AndroidNotificationSetting.DISABLED
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    for (const { id, title, body, productId, at } of alarms) {
      // The library refuses a time that has passed, as this one may have since it was chosen.
      if (at <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { productId },
          android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        },
        { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
      );
    }
  },
};
