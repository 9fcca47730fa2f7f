import { screen, waitFor } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { dropResponse } from '../../../../test/fakeServer';
import { buildGame, buildNextTurn, emitGame, renderGame } from '../../../../test/gameBuilders';
import { pressButton } from '../../../../test/pressButton';

const moveRoute = 'POST /games/{gameId}/moves';
const buildSide = (counts) => Array.from({ length: 26 }, (_, index) => counts[index] ?? 0);
const board = {
  viewerSide: buildSide({ 13: 2 }),
  opponentSide: buildSide({ 17: 1, 6: 2 }),
  isViewerOnRoll: true,
  dice: [5, 2],
  isForcedPass: false,
  lastMoves: [{ from: 20, to: 17, die: 3, isHit: false }],
  steps: [
    [{ move: { from: 13, to: 8, die: 5, isHit: true }, nextStepIndex: 1 }],
    [
      { move: { from: 13, to: 11, die: 2, isHit: false } },
      { move: { from: 8, to: 6, die: 2, isHit: false } },
    ],
  ],
};
const game = buildGame({ type: 'backgammon', board: { backgammon: board } });
let environment: Environment;

async function playBothDice() {
  await pressButton(/^Point 8,.*move here$/);
  await pressButton('Point 8, 1 of yours');
  await pressButton('Point 6, empty, move here');
}

beforeEach(async () => {
  environment = await createEnvironment();
  await renderGame(environment, game);
});

it('marks the opponent’s last move', () => {
  expect(screen.getByLabelText(/^Point 8, 1 of theirs, they just moved here/)).toBeOnTheScreen();
});

it('previews a hit, the used die and the pip counts', async () => {
  await pressButton(/^Point 8,.*move here$/);

  expect(screen.getByLabelText('Bar, 1 of theirs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Die: 5, used')).toBeOnTheScreen();
  expect(screen.getByLabelText('Die: 2')).toBeOnTheScreen();
  expect(screen.getByText('21 pips')).toBeOnTheScreen();
  expect(screen.getByText('37 pips')).toBeOnTheScreen();
});

it('disables Confirm until the play is complete', async () => {
  await pressButton(/^Point 8,.*move here$/);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('takes back one move with Undo', async () => {
  await playBothDice();

  await pressButton('Undo');

  expect(screen.getByLabelText('Point 8, 1 of yours')).toBeOnTheScreen();
});

it('sends the play with the version that it was made on', async () => {
  environment.server.on(moveRoute, buildNextTurn(game));
  await playBothDice();

  await pressButton('Confirm');

  const expected = {
    version: game.version,
    moves: [
      { from: 13, die: 5 },
      { from: 8, die: 2 },
    ],
  };
  await waitFor(() => expect(environment.server.getRequests(moveRoute)[0].body).toEqual(expected));
});

it('keeps the play after a failed request', async () => {
  environment.server.on(moveRoute, dropResponse);
  await playBothDice();

  await pressButton('Confirm');

  await waitFor(() => expect(environment.server.getRequests(moveRoute)).not.toEqual([]));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled());
  expect(screen.getByLabelText('Point 6, 1 of yours')).toBeOnTheScreen();
});

it('discards unconfirmed moves when the turn times out', async () => {
  await playBothDice();

  await emitGame(
    environment,
    buildNextTurn(game, {
      viewer: { ...game.viewer, isToMove: false, timeoutCount: 1 },
      board: { backgammon: { ...board, isViewerOnRoll: false, steps: [] } },
    }),
  );

  expect(await screen.findByLabelText('Point 13, 2 of yours')).toBeOnTheScreen();
  expect(screen.getByText('You ran out of time (1 of 3).')).toBeOnTheScreen();
  expect(screen.getByText('1/3 timeouts')).toBeOnTheScreen();
});
