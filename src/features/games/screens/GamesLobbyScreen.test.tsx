import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { buildEndedGame, buildGame, buildLobby, emitGame } from '../../../../test/gameBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';

const buildQueueEntry = (expiresInMs: number) => ({
  type: 'backgammon' as const,
  joinedAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + expiresInMs).toISOString(),
});
let environment: Environment;

async function openLobby(overrides = {}) {
  environment.server.on('GET /game-lobby', buildLobby(overrides));
  await renderApp(environment, { route: '/games' });
  await screen.findByText('Start a game');
}

beforeEach(async () => {
  environment = await createEnvironment();
});

it('moves a game to the results when it ends', async () => {
  const game = buildGame();
  await openLobby({ activeGames: [game] });

  await emitGame(environment, buildEndedGame(game, 'won', 'resigned'));

  expect(await screen.findByLabelText('Four in a row against Leo Brandt, Won')).toBeOnTheScreen();
  expect(screen.queryByText('Your games')).toBeNull();
});

it('opens the board when the wait in the queue ends with a game', async () => {
  const game = buildGame();
  await openLobby({ queueEntry: buildQueueEntry(600_000) });

  await emitGame(environment, game);
  await environment.socket.emitEvent({ type: 'gameQueue.changed', status: { gameId: game.id } });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Game', params: { gameId: game.id } }),
  );
});

it('leaves the queue', async () => {
  environment.server.on('DELETE /game-queue');
  await openLobby({ queueEntry: buildQueueEntry(600_000) });

  await pressButton('Leave the queue');

  expect(await screen.findByLabelText('Quick match: Backgammon')).toBeOnTheScreen();
});

it('says so when nobody joined', async () => {
  await openLobby({ queueEntry: buildQueueEntry(0) });

  await environment.socket.emitEvent({ type: 'gameQueue.changed', status: {} });

  expect(await screen.findByText(/^Nobody joined your game/)).toBeOnTheScreen();
});

it('offers the way to the board when a turn begins on another screen', async () => {
  const game = buildGame();
  await renderApp(environment, { route: '/rules' });
  await emitGame(environment, game);

  await pressButton('Play');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Game', params: { gameId: game.id } }),
  );
});

it('challenges the friend that the route names', async () => {
  const friend = buildUser();
  environment.server.on(`GET /users/${friend.id}/profile`, { user: friend, isFriend: true });
  environment.server.on('POST /games', buildGame({ state: 'waiting', board: undefined }));
  environment.server.on('GET /games/{gameId}', () => new Promise(() => undefined));
  await renderApp(environment, { route: `/games?opponentId=${friend.id}` });

  await pressButton('Challenge Leo to Four in a row');

  expect(await screen.findByText('Waiting for Leo')).toBeOnTheScreen();
  const [{ body }] = environment.server.getRequests('POST /games');
  expect(body).toMatchObject({ type: 'fourInARow', opponentId: friend.id });
});

it('offers no game against a user who is not a friend', async () => {
  const stranger = buildUser();
  environment.server.on(`GET /users/${stranger.id}/profile`, { user: stranger, isFriend: false });

  await renderApp(environment, { route: `/games?opponentId=${stranger.id}` });

  expect(await screen.findByText('Friends only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Challenge Leo/ })).toBeNull();
});

it('opens the opponent’s profile from a game’s row', async () => {
  const game = buildGame();
  await openLobby({ activeGames: [game] });

  fireEvent.press(screen.getByLabelText('Leo Brandt'));

  expect(getCurrentRoute()).toEqual({
    name: 'UserProfile',
    params: { userId: game.opponent.user.id },
  });
});

it('opens a profile from the friend picker', async () => {
  const friend = buildUser();
  environment.server.on(`GET /users/${environment.account.id}/friends`, { items: [friend] });
  await openLobby();
  await pressButton('Challenge a friend: Backgammon');

  await pressButton(/^Leo Brandt, @/);

  expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: friend.id } });
});

it('replaces the lobby while the device is offline', async () => {
  await openLobby();

  await act(async () => environment.setOnline(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Start a game')).toBeNull();
});
