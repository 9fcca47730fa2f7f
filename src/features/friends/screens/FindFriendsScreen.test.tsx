import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';
import { invalidateFriends } from '../services/friendsCache';

const requestRoute = 'PUT /friend-requests/{userId}';
const user = buildUser();
let environment: Environment;

const findButton = (name: string) => screen.findByRole('button', { name });

async function openSuggestions(state: Schema<'FriendshipState'>) {
  environment.server.on('GET /friend-suggestions', { items: [{ user, mutualFriendCount: 3 }] });
  environment.server.on('GET /friendships', { items: [{ userId: user.id, state }] });
  await renderApp(environment, { route: '/find-friends' });
  await screen.findByText('3 mutual friends');
}

beforeEach(async () => {
  environment = await createEnvironment();
});

it('shows a request as sent before the server answers', async () => {
  environment.server.on(requestRoute, () => new Promise(() => undefined));
  await openSuggestions('none');

  await pressButton('Add friend, Leo Brandt');

  expect(await findButton('Requested, Leo Brandt')).toBeOnTheScreen();
});

it('offers the request again after a failure', async () => {
  environment.server.on(requestRoute, failWith(429, 'rateLimited'));
  await openSuggestions('none');

  await pressButton('Add friend, Leo Brandt');

  await screen.findByText(/going a bit fast/);
  expect(await findButton('Add friend, Leo Brandt')).toBeOnTheScreen();
});

it('shows crossed requests as a friendship', async () => {
  environment.server.on(requestRoute, { userId: user.id, state: 'friends' });
  await openSuggestions('none');

  await pressButton('Add friend, Leo Brandt');

  expect(await findButton('Friends, Leo Brandt')).toBeOnTheScreen();
});

it('unfriends after a confirmation', async () => {
  environment.server.on('DELETE /friends/{userId}', { userId: user.id, state: 'none' });
  await openSuggestions('friends');

  await pressButton('Friends, Leo Brandt');
  await pressButton('Unfriend');

  await findButton('Add friend, Leo Brandt');
  expect(environment.server.getRequests('DELETE /friends/{userId}')).toHaveLength(1);
});

it('unfriends the user of the confirmation after the row was recycled for another', async () => {
  const otherUser = buildUser({ displayName: 'Ana Silva' });
  const removalRoute = `DELETE /friends/${user.id}`;
  environment.server.on(removalRoute, { userId: user.id, state: 'none' });
  await openSuggestions('friends');
  await pressButton('Friends, Leo Brandt');
  environment.server.on('GET /friend-suggestions', {
    items: [{ user: otherUser, mutualFriendCount: 1 }],
  });
  invalidateFriends();
  await screen.findByText('Ana Silva', { includeHiddenElements: true });

  await pressButton('Unfriend');

  await waitFor(() => expect(environment.server.getRequests(removalRoute)).toHaveLength(1));
});
