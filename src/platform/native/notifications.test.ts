import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notification = { id: 'n1', title: 'Leo', body: 'Hello', targetRoute: '/messages/leo' };
const tapped = { id: 'n1', data: { targetRoute: '/messages/leo' } };
const pressEvent = { type: EventType.PRESS, detail: { notification: tapped } };

async function setUpNotifications(initialNotification = null) {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  const notifications = createNotifications();
  await jest.mocked(notifee.getInitialNotification).mock.results[0].value;
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [emitForegroundEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;
  const [emitBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  return { notifications, listener, emitForegroundEvent, emitBackgroundEvent };
}

afterEach(() => jest.useRealTimers());

it('keeps the tap that launched the app for the first listener', async () => {
  const { listener } = await setUpNotifications({ notification: tapped });
  expect(listener.mock.calls).toEqual([[{ id: 'n1', targetRoute: '/messages/leo' }]]);
});

it('reports a tap once when two sources deliver it', async () => {
  const { listener, emitBackgroundEvent } = await setUpNotifications({ notification: tapped });
  await emitBackgroundEvent(pressEvent);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a later tap on a notification with the same id', async () => {
  const { listener, emitForegroundEvent } = await setUpNotifications({ notification: tapped });
  jest.useFakeTimers({ now: Date.now() + 10_000 });
  emitForegroundEvent(pressEvent);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a dismissal', async () => {
  const { listener, emitForegroundEvent } = await setUpNotifications();
  emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['android', '&lt;b>Q&amp;A'],
  ['ios', '<b>Q&A'],
])('keeps markup as text on %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { notifications } = await setUpNotifications();
  await notifications.display({ ...notification, body: '<b>Q&A' });
  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].body).toBe(expected);
});

it('schedules with an inexact alarm', async () => {
  const { notifications } = await setUpNotifications();
  await notifications.schedule(notification, new Date(5000));
  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
  const { notifications } = await setUpNotifications();
  jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus });
  expect(await notifications.requestPermission()).toBe(expected);
});
