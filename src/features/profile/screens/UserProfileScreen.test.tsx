import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { buildProfile } from '../../../../test/profileBuilders';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const profileRoute = 'GET /users/{userId}/profile';
const visitRoute = 'PUT /users/{userId}/visit';
const user = buildUser({ rankTier: 9 });
let environment: Environment;

const getOwnUser = () => buildUser({ id: environment.account.id });

async function openProfile(profile: Schema<'Profile'>) {
  environment.server.on(profileRoute, profile);
  await renderApp(environment, { route: `/users/${profile.user.id}` });
  await screen.findByRole('heading', { name: profile.user.displayName });
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /users/{userId}/timeline', { items: [] });
  environment.server.on(visitRoute);
});

describe('another user', () => {
  it('shows the progress within the current tier', async () => {
    await openProfile(
      buildProfile(user, { points: 3710, tierMinPoints: 3200, nextTierMinPoints: 4050 }),
    );

    expect(screen.getByText('Playmaker')).toBeOnTheScreen();
    expect(screen.getByText('340 points to rank 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Progress to the next rank')).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it('records one visit', async () => {
    await openProfile(buildProfile(user));

    expect(environment.server.getRequests(visitRoute)).toHaveLength(1);
  });

  it('opens the conversation', async () => {
    await openProfile(buildProfile(user));

    await pressButton('Message');

    expect(getCurrentRoute()).toEqual({ name: 'Conversation', params: { userId: user.id } });
  });

  it('opens the games lobby for a friend', async () => {
    await openProfile(buildProfile(user, { isFriend: true }));

    await pressButton('Challenge to a game');

    expect(getCurrentRoute()).toEqual({ name: 'GamesLobby', params: { opponentId: user.id } });
  });

  it('offers no challenge to a stranger', async () => {
    await openProfile(buildProfile(user));

    expect(screen.queryByRole('button', { name: 'Challenge to a game' })).toBeNull();
  });

  it('opens the report sheet', async () => {
    await openProfile(buildProfile(user));

    await pressButton('More options');
    await pressButton('Report');

    expect(await screen.findByText('Report this member')).toBeOnTheScreen();
  });

  it('is unavailable when the server hides the profile', async () => {
    environment.server.on(profileRoute, failWith(404, 'notFound'));

    await renderApp(environment, { route: `/users/${user.id}` });

    expect(await screen.findByText('Profile not available')).toBeOnTheScreen();
  });
});

describe('own profile', () => {
  it('records no visit', async () => {
    await openProfile(buildProfile(getOwnUser()));

    expect(environment.server.getRequests(visitRoute)).toEqual([]);
  });

  it('follows a change of points', async () => {
    await openProfile(buildProfile(getOwnUser()));
    environment.server.on(profileRoute, buildProfile(getOwnUser(), { points: 10 }));

    await environment.socket.emitEvent({ type: 'account.changed', account: environment.account });

    expect(await screen.findByText('10 pts')).toBeOnTheScreen();
  });

  it.each([
    ['moderator', 1],
    ['member', 0],
  ] as const)('gives a %s %d links to the moderation queue', async (role, expectedCount) => {
    await openProfile(buildProfile(getOwnUser(), { role }));

    expect(screen.queryAllByText('Moderation queue')).toHaveLength(expectedCount);
  });

  it('leads to account deletion', async () => {
    await openProfile(buildProfile(getOwnUser()));

    fireEvent.press(screen.getByRole('tab', { name: 'About' }));
    await pressButton('Delete account');

    const { phone } = environment.account;
    expect(getCurrentRoute()).toEqual({ name: 'DeleteAccount', params: { phone } });
  });

  it('marks the listed visitors as seen', async () => {
    const lastVisitedAt = '2027-01-09T12:00:00.123456Z';
    environment.server.on('GET /me/visits', {
      items: [{ visitor: user, lastVisitedAt, isNew: true }],
    });
    await openProfile(buildProfile(getOwnUser(), { newVisitorCount: 1 }));

    await pressButton('Visitors, 1 new');

    await waitFor(() =>
      expect(environment.server.getRequests('PUT /me/visits/seen')).toMatchObject([
        { body: { seenUntil: lastVisitedAt } },
      ]),
    );
  });
});
