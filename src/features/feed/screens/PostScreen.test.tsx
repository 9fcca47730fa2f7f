import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createDeferred } from '../../../../test/createDeferred';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildComment, buildFeedItem } from '../../../../test/feedBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const commentRoute = 'POST /posts/{feedItemId}/comments';
const post = buildFeedItem();
let environment: Environment;

async function openPost(...comments: Schema<'Comment'>[]) {
  environment.server.on('GET /posts/{feedItemId}', { ...post, commentCount: comments.length });
  environment.server.on('GET /posts/{feedItemId}/comments', { items: comments });
  await renderApp(environment, { route: `/posts/${post.id}` });
  await screen.findByText(comments[0]?.text ?? 'No comments yet');
}

async function sendComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
  await pressButton('Send');
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /feed', { items: [post] });
});

it('counts a sent comment in the feed too', async () => {
  environment.server.on(commentRoute, ({ body }) => ({
    comment: buildComment(body as object),
    commentCount: 1,
  }));
  await openPost();

  await sendComment('Same again?');
  await screen.findByRole('button', { name: 'Comment options' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

it('returns a rejected comment to the comment box on Edit', async () => {
  environment.server.on(commentRoute, failWith(400, 'invalidRequest'));
  await openPost();
  await sendComment('Same again?');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Same again?')).toBeOnTheScreen();
});

it('deletes an own comment', async () => {
  environment.server.on('DELETE /posts/{feedItemId}/comments/{commentId}', { commentCount: 0 });
  await openPost(buildComment({ author: buildUser({ id: environment.account.id }) }));

  await pressButton('Comment options');
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '0 comments' })).toBeOnTheScreen();
});

it('shows a deleted user’s comment without a link', async () => {
  await openPost(buildComment({ author: buildUser({ displayName: '', isDeleted: true }) }));

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted user/ })).toBeNull();
});

it('drops a removed post from the feed', async () => {
  await renderApp(environment);
  await pressButton(post.caption);
  await screen.findByText('This post is gone');

  await pressButton('Go back');

  expect(await screen.findByText('Quiet before kick-off')).toBeOnTheScreen();
});

it('offers the text of a rejected comment whose post is gone', async () => {
  environment.server.on(commentRoute, failWith(404, 'notFound'));
  await openPost();
  await sendComment('Same again?');
  await screen.findByRole('button', { name: 'Edit' });
  await pressButton('Back');
  environment.server.on('GET /posts/{feedItemId}', failWith(404, 'notFound'));
  await pressButton('Edit');

  await pressButton('Copy your unsent comment');

  expect(environment.platform.clipboard.copyText).toHaveBeenCalledWith('Same again?');
});

it('keeps a like in the feed that overtook the loading of the post', async () => {
  const response = createDeferred();
  environment.server.on('GET /posts/{feedItemId}', () => response.promise);
  environment.server.on('GET /posts/{feedItemId}/comments', { items: [] });
  environment.server.on('PUT /posts/{feedItemId}/like', { isLiked: true, likeCount: 7 });
  await renderApp(environment);
  await pressButton(post.caption);
  await pressButton('Like, 0 likes');
  await screen.findByRole('button', { name: 'Unlike, 7 likes' });

  response.resolve({ ...post, commentCount: 3 });
  await screen.findByRole('button', { name: '3 comments' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Unlike, 7 likes' })).toBeOnTheScreen();
});

it('stays on the screen that the user opened while the post was being deleted', async () => {
  const response = createDeferred();
  const ownPost = { ...post, author: buildUser({ id: environment.account.id }) };
  environment.server.on('GET /posts/{feedItemId}', ownPost);
  environment.server.on('DELETE /posts/{feedItemId}', () => response.promise);
  environment.server.on('GET /feed', { items: [] });
  await renderApp(environment, { route: `/posts/${post.id}` });
  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');
  await navigateTo('Search');

  response.resolve(undefined);

  await screen.findByText('Post deleted');
  expect(getCurrentRoute().name).toBe('Search');
});
