import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildRoom } from '../../../../test/rooms';
import { startServices } from '../../../../test/startServices';
import { queryClient } from '../../../shared/api/queryClient';
import { cancelAllReminders, synchronizeReminders, toggleReminder } from './reminders';
import { cacheRoom, roomCacheKeys } from './roomQueries';

const scheduledAt = '2099-03-28T15:30:00Z';

async function setUpReminders() {
  const { platform, server } = await createEnvironment();
  server.on('PUT /rooms/{roomId}/reminder');
  server.on('DELETE /rooms/{roomId}/reminder');
  await startServices();
  return {
    platform,
    server,
    room: buildRoom({ state: 'scheduled', scheduledAt }),
    getScheduled: () => Array.from(platform.notifications.scheduled.values()),
  };
}

it('schedules a local notification that opens the room', async () => {
  const { room, getScheduled } = await setUpReminders();
  await toggleReminder(room);
  const expected = { date: new Date(scheduledAt), targetRoute: `/rooms/${room.id}` };
  expect(getScheduled()).toMatchObject([expected]);
});

it('schedules nothing for an overdue room', async () => {
  const { room, getScheduled } = await setUpReminders();
  await toggleReminder({ ...room, scheduledAt: '2020-01-01T00:00:00Z' });
  expect(getScheduled()).toEqual([]);
});

it('cancels the local notification with the reminder', async () => {
  const { room, getScheduled } = await setUpReminders();
  await toggleReminder(room);
  await toggleReminder({ ...room, hasReminder: true });
  expect(getScheduled()).toEqual([]);
});

it('restores the room when the server refuses the reminder', async () => {
  const { room, server } = await setUpReminders();
  server.on('PUT /rooms/{roomId}/reminder', failWith(409, 'roomAlreadyStarted'));
  cacheRoom(room);
  await toggleReminder(room);
  expect(queryClient.getQueryData(roomCacheKeys.detail(room.id))).toEqual(room);
});

it('keeps a saved reminder when the device cannot schedule its notification', async () => {
  const { room, platform } = await setUpReminders();
  jest.spyOn(platform.notifications, 'schedule').mockRejectedValue(new Error('schedule failed'));
  cacheRoom(room);
  await toggleReminder(room);
  expect(queryClient.getQueryData(roomCacheKeys.detail(room.id))).toMatchObject({
    hasReminder: true,
  });
});

it("replaces the local notifications with those of the server's reminders", async () => {
  const { room, server, getScheduled } = await setUpReminders();
  await toggleReminder(room);
  server.on('GET /rooms', { items: [buildRoom({ title: 'Derby preview', scheduledAt })] });
  await synchronizeReminders();
  expect(getScheduled()).toMatchObject([{ title: 'Derby preview' }]);
});

it('cancels also the notifications of a synchronization that is in flight', async () => {
  const { room, server, getScheduled } = await setUpReminders();
  server.on('GET /rooms', { items: [room] });
  await Promise.all([synchronizeReminders(), cancelAllReminders()]);
  expect(getScheduled()).toEqual([]);
});
