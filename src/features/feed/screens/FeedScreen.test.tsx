import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildFeedItem } from '../../../../test/feedBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';

const likeRoute = 'PUT /posts/{feedItemId}/like';
let environment: Environment;

async function openFeed(...items: Schema<'FeedItem'>[]) {
  environment.server.on('GET /feed', { items });
  await renderApp(environment);
}

beforeEach(async () => {
  environment = await createEnvironment();
});

it('offers to find friends while the feed is empty', async () => {
  await openFeed();

  await pressButton('Find friends');

  expect(getCurrentRoute().name).toBe('FindFriends');
});

it('opens a topic at the reply of a forum activity', async () => {
  const forumActivity = {
    topicId: createId(),
    topicTitle: 'Derby',
    replySequence: 12,
    excerpt: '',
  };
  await openFeed(buildFeedItem({ type: 'forumActivity', forumActivity }));

  await pressButton('Leo Brandt replied in Derby');

  const expected = { name: 'Topic', params: { topicId: forumActivity.topicId, reply: 12 } };
  await waitFor(() => expect(getCurrentRoute()).toEqual(expected));
});

it('shows a like before the server answers', async () => {
  environment.server.on(likeRoute, () => new Promise(() => undefined));
  await openFeed(buildFeedItem({ likeCount: 4 }));

  await pressButton('Like, 4 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
});

it('takes a rejected like back', async () => {
  environment.server.on(likeRoute, failWith(403, 'forbidden'));
  await openFeed(buildFeedItem({ likeCount: 4 }));

  await pressButton('Like, 4 likes');

  await screen.findByText(/don’t have permission/);
  expect(screen.getByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
});

it('drops a post that a like finds removed', async () => {
  environment.server.on(likeRoute, failWith(404, 'notFound'));
  await openFeed(buildFeedItem());

  await pressButton('Like, 0 likes');

  expect(await screen.findByText('Quiet before kick-off')).toBeOnTheScreen();
});

it('sends only the final like state after a reconnect', async () => {
  environment.server.on(likeRoute, { isLiked: true, likeCount: 9 });
  await openFeed(buildFeedItem());
  await screen.findByText('Away end was bouncing');
  await environment.setOnline(false);
  for (const name of ['Like, 0 likes', 'Unlike, 1 like', 'Like, 0 likes']) {
    await pressButton(name);
  }

  await environment.setOnline(true);

  await screen.findByRole('button', { name: 'Unlike, 9 likes' });
  expect(environment.server.getRequests(likeRoute)).toHaveLength(1);
  expect(environment.server.getRequests('DELETE /posts/{feedItemId}/like')).toHaveLength(0);
});

it('reloads when a friendship changes', async () => {
  await openFeed();
  await screen.findByText('Quiet before kick-off');
  environment.server.on('GET /feed', { items: [buildFeedItem()] });

  await environment.socket.emitEvent({
    type: 'friendship.changed',
    friendship: { userId: buildUser().id, state: 'friends' },
  });

  expect(await screen.findByText('Away end was bouncing')).toBeOnTheScreen();
});

it('offers Report in place of Delete on another user’s post', async () => {
  await openFeed(buildFeedItem());

  await pressButton('Post options');

  await screen.findByRole('button', { name: 'Report post' });
  expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
});
