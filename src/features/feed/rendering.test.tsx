import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createEnvironment, type Environment } from '../../../test/environment';
import { buildComment, buildFeedItem } from '../../../test/feedBuilders';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { clearRenderLog, getRenderedIds } from '../../../test/renderLog';
import { resolveServerUrl } from '../../shared/api/serverUrl';

jest.mock('./components/PhotoPostCard', () => ({
  PhotoPostCard: jest
    .requireActual('../../../test/renderLog')
    .withRenderLog(
      jest.requireActual('./components/PhotoPostCard').PhotoPostCard,
      ({ post }) => post.caption,
    ),
}));
jest.mock('./components/CommentLayout', () => ({
  CommentLayout: jest
    .requireActual('../../../test/renderLog')
    .withRenderLog(
      jest.requireActual('./components/CommentLayout').CommentLayout,
      ({ text }) => text,
    ),
}));

const posts = [1, 2, 3, 4].map((number) =>
  buildFeedItem({ caption: `Post ${number}`, likeCount: number }),
);
let environment: Environment;

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /feed', { items: posts });
});

async function openFeed() {
  await renderApp(environment);
  await screen.findByText('Post 4');
}

async function openPost() {
  environment.server.on('GET /posts/{feedItemId}', posts[0]);
  environment.server.on('GET /posts/{feedItemId}/comments', {
    items: [buildComment({ text: 'Comment 2' }), buildComment({ text: 'Comment 1' })],
  });
  await openFeed();
  await pressButton('Post 1');
  await screen.findByText('Comment 1');
}

it('renders only the liked post', async () => {
  environment.server.on('PUT /posts/{feedItemId}/like', { isLiked: true, likeCount: 9 });
  await openFeed();
  clearRenderLog();

  await pressButton('Like, 2 likes');

  await screen.findByRole('button', { name: 'Unlike, 9 likes' });
  expect(getRenderedIds()).toEqual(['Post 2']);
});

it('renders no post or comment while a comment is typed', async () => {
  await openPost();
  clearRenderLog();

  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Same again?');

  await screen.findByDisplayValue('Same again?');
  expect(getRenderedIds()).toEqual([]);
});

it('renders no earlier comment when a comment is sent', async () => {
  environment.server.on('POST /posts/{feedItemId}/comments', ({ body }) => ({
    comment: buildComment(body as object),
    commentCount: 3,
  }));
  await openPost();
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Comment 3');
  clearRenderLog();

  await pressButton('Send');

  await waitFor(() => expect(screen.getAllByLabelText('Comment options')).toHaveLength(3));
  expect(getRenderedIds().sort()).toEqual(['Comment 3', 'Post 1']);
});

it('loads thumbnails in the feed', async () => {
  await openFeed();

  const actual = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);

  expect(actual).toEqual(posts.map((post) => resolveServerUrl(post.images[0].thumbnailUrl)));
});
