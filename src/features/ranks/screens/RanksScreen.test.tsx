import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const tiers = Array.from({ length: 16 }, (_, index) => ({
  tier: index + 1,
  minPoints: 50 * index ** 2,
}));
const replyEntry = { id: 1, amount: 5, reason: 'reply', createdAt: '2027-01-01T00:00:00Z' };

async function openRanks(account: Partial<Schema<'Account'>> = {}) {
  const environment = await createEnvironment(account);
  environment.server.on('GET /rank-rules', { tiers, awards: [] });
  await renderApp(environment, { route: '/ranks' });
  await screen.findByText('The 16 ranks');
  return environment;
}

async function openHistory(entry: object) {
  const { server } = await openRanks();
  server.on('GET /me/point-entries', { items: [entry] });
  fireEvent.press(screen.getByRole('tab', { name: 'My points' }));
}

it.each([
  [49, 1, '1 point to rank 2'],
  [11_249, 15, '1 point to rank 16'],
  [11_250, 16, 'The highest rank there is'],
])('describes the progress at %d points', async (points, rankTier, expected) => {
  await openRanks({ points, rankTier });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('follows the rank down', async () => {
  const { socket, account } = await openRanks({ points: 50, rankTier: 2 });

  await socket.emitEvent({
    type: 'account.changed',
    account: { ...account, points: 40, rankTier: 1 },
  });

  expect(await screen.findByText('10 points to rank 2')).toBeOnTheScreen();
});

it('shows a reversal as a loss', async () => {
  await openHistory({ ...replyEntry, amount: -5 });

  expect(await screen.findByText('Reply removed')).toBeOnTheScreen();
  expect(screen.getByText('−5')).toBeOnTheScreen();
});

it('opens the reply that earned the points', async () => {
  await openHistory({ ...replyEntry, topic: { id: 'topic-id', title: 'Derby', replySequence: 7 } });

  fireEvent.press(await screen.findByText('Posted a reply'));

  expect(getCurrentRoute()).toEqual({ name: 'Topic', params: { topicId: 'topic-id', reply: 7 } });
});
