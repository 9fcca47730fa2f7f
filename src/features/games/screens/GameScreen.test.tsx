import { act, screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../../test/createDeferred';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import {
  buildEndedGame,
  buildGame,
  buildNextTurn,
  emitGame,
  renderGame,
} from '../../../../test/gameBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute } from '../../../../test/renderApp';
import { queryClient } from '../../../shared/api/queryClient';
import { synchronizeServerClock } from '../../../shared/realtime/serverClock';

const moveRoute = 'POST /games/{gameId}/moves';
const game = buildGame();
let environment: Environment;

beforeEach(async () => {
  environment = await createEnvironment();
});

it('drops a disc before the server answers', async () => {
  environment.server.on(moveRoute, () => new Promise(() => undefined));
  await renderGame(environment, game);

  await pressButton('Column 1: empty');

  expect(await screen.findByLabelText('Column 1: yours (last move)')).toBeOnTheScreen();
});

it('shows the current state after a move that came too late', async () => {
  await renderGame(environment, game);
  environment.server.on(moveRoute, failWith(409, 'gameChanged'));
  environment.server.on(`GET /games/${game.id}`, buildNextTurn(game));

  await pressButton('Column 1: empty');

  expect(await screen.findByText('The game has moved on. Here’s the latest.')).toBeOnTheScreen();
  expect(await screen.findByText('Thinking…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Column 1: empty')).toBeOnTheScreen();
});

it('ignores a state that is older than the one it shows', async () => {
  await renderGame(environment, buildNextTurn(game));

  await environment.socket.emitEvent({ type: 'game.changed', gameId: game.id, game });

  expect(screen.getByText('Thinking…')).toBeOnTheScreen();
});

it('counts down on the server’s clock', async () => {
  const serverTime = Date.now() + 3_600_000;
  await renderGame(
    environment,
    buildGame({ deadline: new Date(serverTime + 60_000).toISOString() }),
  );

  synchronizeServerClock(new Date(serverTime).toISOString());

  expect(await screen.findByRole('timer', { name: /^[3-6]\d seconds left$/ })).toBeOnTheScreen();
});

it('shows the timeouts of only the player who has some', async () => {
  await renderGame(environment, buildGame({ opponent: { ...game.opponent, timeoutCount: 2 } }));

  expect(screen.getByText(/timeouts$/)).toHaveTextContent('2/3 timeouts');
});

it('warns that an early resignation leaves no winner', async () => {
  await renderGame(environment, buildGame({ canAbandon: true }));

  await pressButton('Resign');

  expect(await screen.findByText(/the game ends with no winner/)).toBeOnTheScreen();
});

it.each([
  ['won', 'timedOut', 'You won!', 'Leo ran out of time.'],
  ['lost', 'resigned', 'Leo won', 'You resigned.'],
  ['drawn', 'completed', 'It’s a draw', 'The grid is full. Honours even.'],
  ['abandoned', 'resigned', 'No result', 'The game was abandoned at the start.'],
] as const)('words the result %s, %s', async (outcome, reason, expectedTitle, expectedReason) => {
  await renderGame(environment, game);

  await emitGame(environment, buildEndedGame(game, outcome, reason));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryAllByText('+20 points')).toHaveLength(outcome === 'won' ? 1 : 0);
});

it('tells the challenger that the challenge was declined', async () => {
  const challenge = buildGame({ state: 'waiting', board: undefined });
  await renderGame(environment, challenge);

  await emitGame(environment, buildEndedGame(challenge, 'abandoned', 'declined'));

  expect(await screen.findByText('Leo can’t play right now')).toBeOnTheScreen();
});

it('replaces the board when the game becomes hidden', async () => {
  await renderGame(environment, game);
  environment.server.on(`GET /games/${game.id}`, failWith(404, 'notFound'));

  await environment.socket.emitEvent({ type: 'game.changed', gameId: game.id });

  expect(await screen.findByText('This game is no longer available.')).toBeOnTheScreen();
});

it('replaces the board while the device is offline', async () => {
  await renderGame(environment, game);

  await act(async () => environment.setOnline(false));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Column 1: empty' })).toBeNull();
});

it('stays on Home if the user leaves before a rematch is created', async () => {
  const response = createDeferred();
  const rematch = buildGame({ state: 'waiting', board: undefined });
  environment.server.on('POST /games', () => response.promise);
  await renderGame(environment, buildEndedGame(game, 'won', 'completed'));
  await pressButton('Rematch');
  await pressButton('Back');

  response.resolve(rematch);

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(getCurrentRoute().name).toBe('Feed');
});
