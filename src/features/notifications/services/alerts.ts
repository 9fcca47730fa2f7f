import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import type { Unsubscribe } from '../../../platform/subscription';
import type { Schema } from '../../../shared/api/schema';
import { isRouteFocused } from '../../../shared/navigation/openRoute';
import { isBeforeFirstConnect } from '../../../shared/realtime/socket';
import { useSessionStore } from '../../../shared/session/sessionStore';
import { openNotification, readNotification } from './openNotification';

/**
 * Shows a system alert, unless the user is looking at its target or the notification dates from
 * while the app was closed. Repeats for one target share an id, so they replace each other.
 */
export function displayAlert({ notification, isMuted }: Schema<'NotificationReceivedEvent'>): void {
  const { id, title, body, count, targetRoute, read, createdAt } = notification;
  if (read) {
    return;
  }
  if (focusManager.isFocused() && isRouteFocused(targetRoute)) {
    readNotification(id);
  } else if (!isMuted && !isBeforeFirstConnect(createdAt)) {
    void getPlatform().notifications.display({
      id,
      title: count > 1 ? t('notifications:groupedTitle', { title, count }) : title,
      body,
      targetRoute,
    });
  }
}

/** Removes an alert that was read, or whose text was edited or deleted. */
export function dismissAlert({ notificationId }: Schema<'NotificationChangedEvent'>): void {
  void getPlatform().notifications.cancel(notificationId);
}

/** Handles taps once the session is restored, so that a launch tap has a token to mark it read. */
export function subscribeToAlertTaps(): Unsubscribe {
  let unsubscribeFromTaps: Unsubscribe | undefined;
  const unsubscribeFromSession = useSessionStore.subscribe(({ status }) => {
    if (status === 'signedIn') {
      unsubscribeFromTaps ??= getPlatform().notifications.subscribeToTaps(openNotification);
    }
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromTaps?.();
  };
}
