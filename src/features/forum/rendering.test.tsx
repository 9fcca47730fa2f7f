import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../test/environment';
import { buildReply, buildTopic } from '../../../test/forumBuilders';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { clearRenderLog, getRenderedIds } from '../../../test/renderLog';
import { queryClient } from '../../shared/api/queryClient';
import { maxWindowSize } from './replyWindow';

// `PostActions` has no memoization of its own, so it renders whenever its post does.
jest.mock('./components/topic/PostActions', () => ({
  PostActions: jest
    .requireActual('../../../test/renderLog')
    .withRenderLog(
      jest.requireActual('./components/topic/PostActions').PostActions,
      ({ post }) => post.body,
    ),
}));

const replyCount = 600;
const topic = buildTopic({ body: 'Opening post', replyCount, lastSequence: replyCount });
const startSequence = replyCount - maxWindowSize + 1;
const buildNumberedReply = (sequence: number) =>
  buildReply({ topicId: topic.id, sequence, upvotes: sequence });
let environment: Environment;

const waitUntilIdle = () =>
  waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
const listMountedReplies = () =>
  screen.getAllByText(/^Reply \d+$/).map((text) => text.props.children.join(''));

// The window is full, as it is after paging to the end: each new reply drops the oldest.
beforeEach(async () => {
  environment = await createEnvironment();
  const { server } = environment;
  server.on('GET /topics/{topicId}', topic);
  server.on('GET /topics/{topicId}/new-reply-count', { count: 0 });
  server.on('PUT /topics/{topicId}/read-position');
  server.on('GET /topics/{topicId}/replies', {
    items: Array.from({ length: maxWindowSize }, (_, index) =>
      buildNumberedReply(startSequence + index),
    ),
    startSequence,
    endSequence: replyCount,
    lastSequence: replyCount,
  });
  await renderApp(environment, { route: `/topics/${topic.id}` });
  await screen.findByText('Reply 503');
  await waitUntilIdle();
  clearRenderLog();
});

it('renders only the upvoted reply', async () => {
  environment.server.on('PUT /replies/{replyId}/upvote', { isUpvoted: true, upvotes: 900 });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Upvote, 502' }));

  await screen.findByRole('checkbox', { name: 'Upvote, 900' });
  expect(getRenderedIds()).toEqual(['Reply 502']);
});

it('renders no reply when the opening post is upvoted', async () => {
  environment.server.on('PUT /topics/{topicId}/upvote', { isUpvoted: true, upvotes: 900 });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Upvote, 0' }));

  await screen.findByRole('checkbox', { name: 'Upvote, 900' });
  expect(getRenderedIds()).toEqual(['Opening post']);
});

it('renders no post while a reply is typed', async () => {
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Not for a derby');

  await screen.findByDisplayValue('Not for a derby');
  expect(getRenderedIds()).toEqual([]);
});

describe('when another user replies', () => {
  async function announceReply() {
    environment.server.on('GET /topics/{topicId}/new-reply-count', { count: 1 });
    await environment.socket.emitMessage({ type: 'topic.changed', topicId: topic.id });
    await screen.findByRole('button', { name: '1 new reply' });
  }

  it('renders no post for the announcement', async () => {
    await announceReply();

    expect(getRenderedIds()).toEqual([]);
  });

  it('renders no mounted reply again when the new one is loaded', async () => {
    const sequence = replyCount + 1;
    await announceReply();
    environment.server.on('GET /topics/{topicId}/replies', {
      items: [buildNumberedReply(sequence)],
      startSequence: sequence,
      endSequence: sequence,
      lastSequence: sequence,
    });
    const mountedReplies = listMountedReplies();

    await pressButton('1 new reply');

    await waitFor(() => expect(screen.queryByText(`Reply ${startSequence}`)).toBeNull());
    expect(getRenderedIds().filter((id) => mountedReplies.includes(id))).toEqual([]);
  });
});
