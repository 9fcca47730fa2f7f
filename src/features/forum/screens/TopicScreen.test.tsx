import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildPoll, buildReply, buildTopic } from '../../../../test/forumBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import type { Reply, Topic } from '../types';

const replyRoute = 'POST /topics/{topicId}/replies';
const voteRoute = 'PUT /topics/{topicId}/vote';
const topicId = '0b0e7c1e-6f0a-4d53-9a55-3f1f5a1c2d10';
const route = `/topics/${topicId}`;
let environment: Environment;

const getInput = () => screen.getByLabelText('Write a reply');
const buildOwnUser = () => buildUser({ id: environment.account.id, displayName: 'Maya Okafor' });
const getBodies = (requestRoute: string) =>
  environment.server.getRequests(requestRoute).map(({ body }) => body);

function serveReplies(items: Reply[]) {
  const lastSequence = items.length;
  environment.server.on('GET /topics/{topicId}/replies', {
    items,
    startSequence: 1,
    endSequence: lastSequence,
    lastSequence,
  });
}

async function openTopic(overrides: Partial<Topic> = {}, replyOverrides: Partial<Reply>[] = []) {
  const replies = replyOverrides.map((reply, index) =>
    buildReply({ topicId, sequence: index + 1, ...reply }),
  );
  const counts = { replyCount: replies.length, lastSequence: replies.length };
  environment.server.on(
    'GET /topics/{topicId}',
    buildTopic({ id: topicId, ...counts, ...overrides }),
  );
  serveReplies(replies);
  await renderApp(environment, { route });
  await screen.findByText(replies[0]?.body ?? /^Be the first to reply/);
  return replies;
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /topics/{topicId}/new-reply-count', { count: 0 });
  environment.server.on('PUT /topics/{topicId}/read-position');
});

describe('replying', () => {
  it('restores the text and the quote after a restart', async () => {
    await openTopic({}, [{ body: 'Drop the captain.' }]);
    await pressButton('Quote Leo Brandt');
    fireEvent.changeText(getInput(), 'Not for a derby');
    await pressButton('Back');

    screen.unmount();
    await renderApp(environment, { route });

    expect(await screen.findByText('Quoting Leo Brandt')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Not for a derby');
  });

  it('sends a quote of the opening post without its text', async () => {
    environment.server.on(replyRoute, () => new Promise(() => undefined));
    await openTopic();
    await pressButton('Quote Ines Duarte');
    fireEvent.changeText(getInput(), 'The kid.');

    await pressButton('Send');

    await waitFor(() =>
      expect(getBodies(replyRoute)).toEqual([
        { id: expect.any(String), body: 'The kid.', quotesTopic: true },
      ]),
    );
  });

  it('returns a rejected reply to the composer on Edit', async () => {
    environment.server.on(replyRoute, failWith(409, 'quoteUnavailable'));
    await openTopic();
    fireEvent.changeText(getInput(), 'The kid.');
    await pressButton('Send');

    await pressButton('Edit');

    expect(getInput()).toHaveDisplayValue('The kid.');
  });

  it('keeps the unsent text while an own reply is edited', async () => {
    const [reply] = await openTopic({}, [{ author: buildOwnUser(), body: 'Teh kid' }]);
    const editedReply = { ...reply, body: 'The kid', editedAt: reply.createdAt };
    environment.server.on('PUT /replies/{replyId}', editedReply);
    serveReplies([editedReply]);
    fireEvent.changeText(getInput(), 'Another thought');
    await pressButton('Edit reply');
    fireEvent.changeText(getInput(), 'The kid');

    await pressButton('Save');

    expect(await screen.findByText(/· edited$/)).toBeOnTheScreen();
    await waitFor(() => expect(getInput()).toHaveDisplayValue('Another thought'));
  });

  it.each(['Quote Ines Duarte', 'Cancel editing'])(
    'asks before %s discards an unsaved edit',
    async (name) => {
      await openTopic({}, [{ author: buildOwnUser(), body: 'Teh kid' }]);
      await pressButton('Edit reply');
      fireEvent.changeText(getInput(), 'The kid');

      await pressButton(name);
      await pressButton('Keep editing');

      expect(await screen.findByDisplayValue('The kid')).toBeOnTheScreen();
    },
  );

  it('offers no Edit on the posts of other users', async () => {
    await openTopic({}, [{}]);

    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  it('shows a hidden quote as Unavailable', async () => {
    await openTopic({}, [{ quote: {} }]);

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  });
});

describe('upvotes', () => {
  it('counts an upvote before the server answers', async () => {
    environment.server.on('PUT /topics/{topicId}/upvote', () => new Promise(() => undefined));
    await openTopic({ upvotes: 45 });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Upvote, 45' }));

    expect(await screen.findByRole('checkbox', { name: 'Upvote, 46' })).toBeChecked();
  });

  it('cannot upvote an own post', async () => {
    await openTopic({ author: buildOwnUser(), upvotes: 2 });

    expect(screen.getByLabelText('2 upvotes')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('polls', () => {
  it('shows multiple-choice results as shares of the voters', async () => {
    await openTopic({ poll: buildPoll([8, 8, 0], { mode: 'multi', voterCount: 9 }) });

    expect(screen.getAllByText('89%')).toHaveLength(2);
    expect(screen.getByText('9 voters')).toBeOnTheScreen();
  });

  it('moves a changed vote without adding a voter', async () => {
    environment.server.on(voteRoute, () => new Promise(() => undefined));
    await openTopic({ poll: buildPoll([3, 1], { ownOptionIds: ['0'] }) });

    await pressButton('Change vote');
    fireEvent.press(screen.getByRole('radio', { name: /^Option 2/ }));

    expect(await screen.findByRole('radio', { name: 'Option 2, 2 votes, 50%' })).toBeChecked();
    expect(screen.getByText('4 votes')).toBeOnTheScreen();
  });

  it('undoes a queued vote that arrives after the poll closed, and says why', async () => {
    environment.server.on(voteRoute, failWith(409, 'pollClosed'));
    await openTopic({ poll: buildPoll([3, 1]) });
    await environment.setOnline(false);
    fireEvent.press(screen.getByRole('radio', { name: /^Option 2/ }));
    await screen.findByText('5 votes');

    await environment.setOnline(true);

    expect(await screen.findByText(/^This poll has closed/)).toBeOnTheScreen();
    expect(screen.getByText('4 votes')).toBeOnTheScreen();
  });

  it('takes no vote once closed', async () => {
    await openTopic({ poll: buildPoll([3, 1], { closesAt: '2020-01-01T00:00:00Z' }) });

    expect(screen.getByRole('radio', { name: /^Option 1/ })).toBeDisabled();
    expect(screen.getByText('4 votes · final result')).toBeOnTheScreen();
  });
});

describe('menus', () => {
  it('shares the topic as a link', async () => {
    await openTopic();
    await pressButton('Topic options');

    await pressButton('Share topic');

    expect(environment.platform.share.shareText).toHaveBeenCalledWith(
      `Who starts on Saturday?\nfloodlight://topics/${topicId}`,
    );
  });

  it('mutes the topic', async () => {
    environment.server.on('PUT /topics/{topicId}/mute');
    await openTopic();
    await pressButton('Topic options');

    await pressButton('Mute notifications');

    expect(await screen.findByText('Muted')).toBeOnTheScreen();
  });

  it('leaves a deleted topic', async () => {
    environment.server.on('DELETE /topics/{topicId}');
    await openTopic({ author: buildOwnUser() });
    await pressButton('Topic options');
    await pressButton('Delete topic');

    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
  });

  it('offers Report instead of Delete on another user’s reply', async () => {
    await openTopic({}, [{}]);

    await pressButton(/^Options for the reply/);

    expect(await screen.findByRole('button', { name: 'Report reply' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete reply' })).toBeNull();
  });
});

it('offers the unsent text of a topic that is gone', async () => {
  await openTopic();
  fireEvent.changeText(getInput(), 'A long reply');
  environment.server.on('GET /topics/{topicId}', failWith(404, 'notFound'));
  screen.unmount();
  await renderApp(environment, { route });

  await pressButton('Copy your unsent reply');

  expect(environment.platform.clipboard.copyText).toHaveBeenCalledWith('A long reply');
});
