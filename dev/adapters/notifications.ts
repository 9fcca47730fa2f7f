import { createBufferedEmitter } from '../../src/platform/createBufferedEmitter';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTap,
} from '../../src/platform/notifications';

// A notification is a banner at the top of the page: a button named "System notification: …".
const bannerDurationMs = 6000;
const maxTimerDelayMs = 2 ** 31 - 1;
const bannerStyle = `position: fixed; top: 8px; left: 50%; translate: -50%; z-index: 1000;
  width: min(340px, 90vw); padding: 10px 16px; border: 0; border-radius: 18px; text-align: left;
  font: 14px/20px system-ui; white-space: pre-line; cursor: pointer;`;

const taps = createBufferedEmitter<NotificationTap>();
const removers = new Map<string, () => void>();

function removeNotification(id: string): void {
  removers.get(id)?.();
  removers.delete(id);
}

function showBanner({ id, title, body, targetRoute }: LocalNotification): void {
  removeNotification(id);
  const banner = document.createElement('button');
  banner.ariaLabel = `System notification: ${title}. ${body}`;
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = bannerStyle;
  banner.onclick = () => {
    removeNotification(id);
    taps.emit({ id, targetRoute });
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), bannerDurationMs);
  removers.set(id, () => banner.remove());
}

function scheduleBanner(notification: LocalNotification, date: Date): void {
  removeNotification(notification.id);
  const delayMs = Math.min(date.getTime() - Date.now(), maxTimerDelayMs);
  const timer = setTimeout(() => showBanner(notification), delayMs);
  removers.set(notification.id, () => clearTimeout(timer));
}

// As on a phone, nothing is displayed without the browser's notification permission.
async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'granted';
}

export const notifications: LocalNotifications = {
  async requestPermission() {
    await Notification.requestPermission();
    return hasPermission();
  },
  hasPermission,
  async display(notification) {
    if (await hasPermission()) {
      showBanner(notification);
    }
  },
  async schedule(notification, date) {
    if (await hasPermission()) {
      scheduleBanner(notification, date);
    }
  },
  cancel: (id) => Promise.resolve(id).then(removeNotification),
  cancelAll: () => Promise.resolve().then(() => [...removers.keys()].forEach(removeNotification)),
  subscribeToTaps: taps.subscribe,
};
