import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const user = buildUser();
let environment: Environment;

beforeEach(async () => {
  environment = await createEnvironment();
  const request = { user, mutualFriendCount: 1, createdAt: '2026-08-01T12:00:00Z' };
  environment.server.on('GET /friend-requests', { items: [request] });
  await renderApp(environment, { route: '/friend-requests' });
  await screen.findByText('1 mutual friend');
  environment.server.on('GET /friend-requests', { items: [] });
});

it('removes a declined request', async () => {
  environment.server.on('DELETE /friend-requests/{userId}', { userId: user.id, state: 'none' });

  await pressButton('Decline, Leo Brandt');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('says that a request was withdrawn before it was accepted', async () => {
  environment.server.on('PUT /friends/{userId}', failWith(409, 'friendRequestMissing'));

  await pressButton('Accept, Leo Brandt');

  expect(await screen.findByText('That request was withdrawn.')).toBeOnTheScreen();
  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});
