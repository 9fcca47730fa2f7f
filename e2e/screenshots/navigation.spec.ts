import { serverUrl } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { createRoom } from '../support/rooms';
import { createUser } from '../support/users';

test('a link that matches no screen', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/no-such-screen' });
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await captureScreen(page, 'navigation-unavailable');
});

test('the minimized room above the tabs and below a composer', async ({ createMember }) => {
  const host = await createUser('Leo Brandt');
  const room = await createRoom(host, { title: 'Half-time: what changes?' });
  const { page } = await createMember('Alex Morgan', { route: `/rooms/${room.id}` });
  await expect(page.getByRole('button', { name: /^Alex Morgan, Listener/ })).toBeVisible();

  await page.getByRole('button', { name: 'Minimize room' }).click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await captureScreen(page, 'navigation-room-above-tabs');

  await openLink(page, `/messages/${host.user.id}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you hearing this?');
  await captureScreen(page, 'navigation-room-docked');

  await host.api.post('/rooms/{roomId}/end', { path: { roomId: room.id } });
});

test('a render error', async ({ createMember, expectedErrors }) => {
  expectedErrors.push(/^TypeError/);
  const { page } = await createMember('Alex Morgan', {
    beforeLoad: (newPage) =>
      newPage.route(`${serverUrl}/feed`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [{ id: 'malformed' }] } }),
      ),
  });
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'navigation-crash');
});

test('a session that the server ends', async ({ member: { page, api } }) => {
  await expect(page.getByText('Quiet before kick-off')).toBeVisible();
  await api.post('/auth/sign-out');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'auth-signed-out');
});
