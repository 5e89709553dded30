import type { Alarm, PushMessage, PushPermission, PushService } from './push-service';

/** A longer timeout overflows and fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const listeners = new Set<(message: PushMessage) => void>();
let timers: number[] = [];

async function getPermission(): Promise<PushPermission> {
  // Safari on an iPhone has no notifications, and Android's browsers only a service worker's.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function ring({ id, title, body, productId }: Alarm): void {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.forEach(listener => listener({ title, body, productId }));
  };
}

/** A browser can ring only while the shop is open in a tab. */
export const push: PushService = {
  getPermission,

  async register() {
    if ((await getPermission()) === 'unasked') await Notification.requestPermission();
    return getPermission();
  },

  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  async schedule(alarms) {
    timers.forEach(timer => window.clearTimeout(timer));
    timers = alarms
      .filter(({ at }) => at - Date.now() < LONGEST_WAIT_MS)
      .map(alarm => window.setTimeout(() => ring(alarm), alarm.at - Date.now()));
  },
};
