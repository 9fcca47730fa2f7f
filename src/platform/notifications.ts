import type { Subscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  targetRoute: string;
}

export interface NotificationTap {
  id: string;
  targetRoute: string;
}

export interface LocalNotifications {
  /** Prompts the first time only. Resolves with whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  display: (notification: LocalNotification) => Promise<void>;
  /** Displays the notification at about `date`, also while the app is closed. */
  schedule: (notification: LocalNotification, date: Date) => Promise<void>;
  /** Removes a displayed or scheduled notification. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /**
   * Reports each tap once. The latest tap without a listener, such as the one that launched the
   * app, is kept for the next listener: subscribe when the navigator is ready.
   */
  subscribeToTaps: Subscribe<NotificationTap>;
}
