import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../test/environment';
import { failWith } from '../../../test/fakeServer';
import { pressButton } from '../../../test/pressButton';
import { getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import type { Schema } from '../../shared/api/schema';

const notification: Schema<'Notification'> = {
  id: 'notification-id',
  type: 'message',
  title: 'Leo Brandt',
  body: 'Got two spare seats',
  count: 1,
  targetRoute: '/messages/leo',
  read: false,
  createdAt: '2027-01-09T18:02:00Z',
};
const readRoute = 'PUT /notifications/{id}/read';
let environment: Environment;

const getAlerts = () => [...environment.platform.notifications.displayed.values()];

function receiveNotification(overrides = {}, isMuted = false) {
  return environment.socket.emitEvent({
    type: 'notification.received',
    notification: { ...notification, createdAt: new Date().toISOString(), ...overrides },
    isMuted,
  });
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /notifications', { items: [notification] });
  environment.server.on('GET /notifications/unread-count', { count: 1 });
  environment.server.on(readRoute);
});

afterEach(() => focusManager.setFocused(undefined));

describe('alerts', () => {
  it('groups repeats for one target', async () => {
    await renderApp(environment);

    await receiveNotification();
    await receiveNotification({ count: 2, body: 'In?' });

    expect(getAlerts()).toMatchObject([{ title: 'Leo Brandt (2)', body: 'In?' }]);
  });

  it('displays none for the screen that the user is looking at', async () => {
    await renderApp(environment, { route: notification.targetRoute });

    await receiveNotification();

    expect(getAlerts()).toEqual([]);
  });

  it('displays one for that screen while the app is in the background', async () => {
    await renderApp(environment, { route: notification.targetRoute });
    focusManager.setFocused(false);

    await receiveNotification();

    expect(getAlerts()).toHaveLength(1);
  });

  it('displays none for a muted category', async () => {
    await renderApp(environment);

    await receiveNotification({}, true);

    expect(getAlerts()).toEqual([]);
  });

  it('displays none for a notification from while the app was closed', async () => {
    await renderApp(environment);

    await receiveNotification({ createdAt: '2020-01-01T12:00:00Z' });

    expect(getAlerts()).toEqual([]);
  });

  it('removes the alert of a deleted notification', async () => {
    await renderApp(environment);
    await receiveNotification();

    await environment.socket.emitEvent({
      type: 'notification.changed',
      notificationId: notification.id,
    });

    expect(getAlerts()).toEqual([]);
  });

  it('opens the target of the tap that launched the app, above Home', async () => {
    environment.platform.notifications.emitTap(notification);

    await renderApp(environment);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Conversation'));
    await pressButton('Back');
    expect(getCurrentRoute().name).toBe('Feed');
  });

  it('marks a tapped alert read', async () => {
    await renderApp(environment);

    await act(async () => environment.platform.notifications.emitTap(notification));

    expect(environment.server.getRequests(readRoute)).toMatchObject([
      { path: { id: notification.id } },
    ]);
  });
});

describe('list', () => {
  it('updates the count on the bell', async () => {
    await renderApp(environment);
    await screen.findByRole('button', { name: 'Notifications, 1 new' });
    environment.server.on('GET /notifications/unread-count', { count: 2 });

    await receiveNotification({ id: 'second-id' });

    expect(await screen.findByRole('button', { name: 'Notifications, 2 new' })).toBeOnTheScreen();
  });

  it('shows everything as read before the server answers', async () => {
    environment.server.on('PUT /notifications/read', () => new Promise(() => undefined));
    await renderApp(environment, { route: '/notifications' });
    await screen.findByRole('button', { name: /Unread$/ });

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByRole('button', { name: /Unread$/ })).toBeNull());
  });

  it('leads to the system settings after the permission is refused', async () => {
    const { notifications, permissions } = environment.platform;
    notifications.hasPermission.mockResolvedValue(false);
    notifications.requestPermission.mockResolvedValue(false);
    await renderApp(environment, { route: '/notifications' });

    await pressButton('Turn on');
    await pressButton('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('settings', () => {
  const updateRoute = 'PUT /me/notification-settings';

  async function toggleForum() {
    environment.server.on('GET /me/notification-settings', { mutedCategories: ['games'] });
    await renderApp(environment);
    await navigateTo('AlertSettings');
    fireEvent.press(await screen.findByRole('switch', { name: 'Forum' }));
  }

  it('adds a category to the muted ones', async () => {
    environment.server.on(updateRoute);

    await toggleForum();

    await waitFor(() =>
      expect(environment.server.getRequests(updateRoute)).toMatchObject([
        { body: { mutedCategories: ['games', 'forum'] } },
      ]),
    );
  });

  it('restores the switch if the change is refused', async () => {
    environment.server.on(updateRoute, failWith(429, 'rateLimited'));

    await toggleForum();

    await screen.findByText(/going a bit fast/);
    expect(await screen.findByRole('switch', { name: 'Forum', checked: true })).toBeOnTheScreen();
  });
});
