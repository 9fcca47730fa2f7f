import { t } from 'i18next';
import { createTaskQueue } from '../../../platform/createTaskQueue';
import { getPlatform } from '../../../platform/platform';
import { api } from '../../../shared/api/client';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { requestAlertPermission } from '../../notifications/services/alertPermission';
import type { Room } from '../types';
import { updateCachedRoom } from './roomQueries';
import { listRooms } from './roomsApi';

const enqueue = createTaskQueue();

/** Its keys are the ids of the rooms that have a local notification on this device. */
const openReminderStore = () => getPlatform().storage.openStore('roomReminders');

const getNotificationId = (roomId: string) => `room-due-${roomId}`;

async function scheduleNotification({ id, title, scheduledAt }: Room): Promise<void> {
  const date = new Date(scheduledAt ?? 0);
  if (date.getTime() > Date.now()) {
    await openReminderStore().setItem(id, '');
    const body = t('rooms:reminder.dueBody');
    const notification = { id: getNotificationId(id), title, body, targetRoute: `/rooms/${id}` };
    await getPlatform().notifications.schedule(notification, date);
  }
}

async function cancelNotification(roomId: string): Promise<void> {
  await getPlatform().notifications.cancel(getNotificationId(roomId));
  await openReminderStore().removeItem(roomId);
}

/** Makes the local notifications match the server's reminders, which any device can change. */
export function synchronizeReminders(): Promise<void> {
  return enqueue(async () => {
    const rooms: Room[] = [];
    let cursor: string | undefined;
    do {
      const page = await listRooms({ state: 'scheduled', withReminder: true }, cursor);
      rooms.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    const storedIds = await openReminderStore().getAllKeys();
    const obsoleteIds = storedIds.filter((id) => !rooms.some((room) => room.id === id));
    await Promise.all([...obsoleteIds.map(cancelNotification), ...rooms.map(scheduleNotification)]);
  });
}

/** Runs after the pending operations, which could otherwise schedule for a signed-out user. */
export function cancelAllReminders(): Promise<void> {
  return enqueue(async () => {
    const storedIds = await openReminderStore().getAllKeys();
    await Promise.all(storedIds.map(cancelNotification));
  });
}

async function addNotification(room: Room): Promise<void> {
  if (await requestAlertPermission()) {
    await scheduleNotification(room);
    showToast(t('rooms:reminder.added'));
  } else {
    const onPress = () => void getPlatform().permissions.openSettings();
    const action = { label: t('rooms:reminder.settings'), onPress };
    showToast(t('rooms:reminder.addedWithoutAlerts'), { tone: 'info', action });
  }
}

function saveReminder(roomId: string, hasReminder: boolean): Promise<void> {
  return hasReminder
    ? api.put('/rooms/{roomId}/reminder', { path: { roomId } })
    : api.delete('/rooms/{roomId}/reminder', { path: { roomId } });
}

/** Shows the new state at once, and restores the old one only if the request fails. */
export async function toggleReminder(room: Room): Promise<void> {
  const showReminder = (hasReminder: boolean, reminderCount: number) =>
    updateCachedRoom(room.id, (cached) => ({ ...cached, hasReminder, reminderCount }));

  const isAdding = !room.hasReminder;
  showReminder(isAdding, room.reminderCount + (isAdding ? 1 : -1));
  try {
    await enqueue(() => saveReminder(room.id, isAdding));
  } catch (error) {
    showReminder(room.hasReminder, room.reminderCount);
    showErrorToast(error);
    return;
  }
  await enqueue(() => (isAdding ? addNotification(room) : cancelNotification(room.id))).catch(
    showErrorToast,
  );
}
