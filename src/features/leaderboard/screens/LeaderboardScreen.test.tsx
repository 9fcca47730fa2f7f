import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment } from '../../../../test/environment';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const leo = buildUser({ displayName: 'Leo' });
const ines = buildUser({ displayName: 'Ines' });

function buildLeaderboard(overrides: Partial<Schema<'Leaderboard'>> = {}): Schema<'Leaderboard'> {
  return {
    entries: [],
    own: { score: 0, upvoteCount: 0, likeCount: 0, friendCount: 0 },
    friendWeight: 3,
    weekEndsAt: '2027-03-15T00:00:00Z',
    ...overrides,
  };
}

async function openLeaderboard(week: Schema<'Leaderboard'>, allTime = week) {
  const environment = await createEnvironment();
  environment.server.on('GET /leaderboard', ({ query }) =>
    query.period === 'week' ? week : allTime,
  );
  await renderApp(environment, { route: '/leaderboard' });
}

it('shows a shared rank on the podium', async () => {
  const entries = [leo, ines].map((user) => ({ rank: 1, user, score: 9 }));

  await openLeaderboard(buildLeaderboard({ entries }));

  expect(await screen.findAllByRole('button', { name: /^Number 1,/ })).toHaveLength(2);
});

it('opens a profile from the podium', async () => {
  await openLeaderboard(buildLeaderboard({ entries: [{ rank: 1, user: leo, score: 9 }] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Number 1, Leo, score 9' }));

  expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: leo.id } });
});

it('switches from an empty week to all time', async () => {
  await openLeaderboard(
    buildLeaderboard(),
    buildLeaderboard({ entries: [{ rank: 1, user: leo, score: 9 }] }),
  );
  await screen.findByText('A fresh week');

  fireEvent.press(screen.getByRole('tab', { name: 'All time' }));

  expect(await screen.findByText('Leo')).toBeOnTheScreen();
});

it('breaks down the own score', async () => {
  const own = { rank: 212, score: 19, upvoteCount: 5, likeCount: 2, friendCount: 4 };
  await openLeaderboard(buildLeaderboard({ own }));

  fireEvent.press(await screen.findByRole('button', { name: /^You are number 212/ }));

  expect(await screen.findByText('4 × 3')).toBeOnTheScreen();
  expect(screen.getByText('12')).toBeOnTheScreen();
});
