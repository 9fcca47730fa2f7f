import { pressButton } from '../support/buttons';
import { captureScreen } from '../support/captureScreen';
import { expect, type Member, openLink, test as base } from '../support/fixtures';
import {
  arrangeGame,
  buildGrid,
  buildKicks,
  buildSide,
  moveChecker,
  pressPoint,
  sendChallenge,
  sendMove,
  startGame,
} from '../support/games';
import { makeFriends } from '../support/social';
import { type ApiUser, createUser, getDemoUser } from '../support/users';

const test = base.extend<{ players: [Member, ApiUser] }>({
  players: async ({ createMember }, use) => {
    const maya = await createMember('Maya Okafor', { route: '/games' });
    const leo = await createUser('Leo Brandt');
    await makeFriends(maya, leo);
    await expect(maya.page.getByText('Start a game')).toBeVisible();
    await use([maya, leo]);
  },
});

test('lobby', async ({ players: [maya, leo] }) => {
  const { page } = maya;
  await captureScreen(page, 'games-lobby-new');

  await pressButton(page, 'Quick match: Penalty shoot-out');
  await expect(page.getByText(/^Finding an opponent/)).toBeVisible();
  await captureScreen(page, 'games-lobby-queue');
  await pressButton(page, 'Leave the queue');

  await startGame(maya, leo, 'fourInARow', { board: buildGrid('33') });
  await sendChallenge(leo, maya, 'backgammon');
  await expect(page.getByText('Leo challenges you')).toBeVisible();
  await captureScreen(page, 'games-lobby-playing');

  await maya.context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'games-offline');
});

test('results and friends', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'), { route: '/games' });
  await page.getByRole('button', { name: /against Sam Reyes/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'games-lobby-results');

  await pressButton(page, 'Challenge a friend: Four in a row');
  await expect(page.getByRole('dialog').getByText('Leo Brandt')).toBeVisible();
  await captureScreen(page, 'games-friend-picker');
});

test('challenge', async ({ players: [maya, leo] }) => {
  const { page } = maya;
  await openLink(page, `/games?opponentId=${leo.user.id}`);
  await expect(page.getByRole('heading', { name: 'Challenge Leo' })).toBeVisible();
  await captureScreen(page, 'games-challenge-friend');

  await pressButton(page, 'Challenge Leo to Backgammon');
  await expect(page.getByRole('heading', { name: 'Waiting for Leo' })).toBeVisible();
  await captureScreen(page, 'games-challenge-sent');

  const { id } = await sendChallenge(leo, maya, 'penaltyShootout');
  await openLink(page, `/games/${id}`);
  await expect(page.getByRole('heading', { name: 'Leo challenges you' })).toBeVisible();
  await captureScreen(page, 'games-challenge-received');

  await arrangeGame(id, { secondsLeft: 0 });
  await expect(page.getByText('The challenge expired')).toBeVisible();
  await captureScreen(page, 'games-challenge-expired');
});

test('backgammon', async ({ players: [maya, leo] }) => {
  const { page } = maya;
  const sides = [
    buildSide({ 24: 2, 13: 3, 8: 3, 6: 6, 11: 1 }),
    buildSide({ 25: 1, 24: 1, 13: 4, 8: 2, 6: 4, 5: 2, 4: 1 }),
  ];
  const lastMoves = [
    { from: 8, to: 5, die: 3 },
    { from: 6, to: 5, die: 1 },
  ];
  const board = { sides, lastMoves, turnSeat: 0, dice: [5, 4] };
  const gameId = await startGame(maya, leo, 'backgammon', { board, secondsLeft: 72 });
  await openLink(page, `/games/${gameId}`);
  await pressPoint(page, 13);
  await captureScreen(page, 'games-backgammon');

  await arrangeGame(gameId, { board: { dice: [2, 2] }, secondsLeft: 90 });
  await expect(page.getByText('Your move: 2 and 2')).toBeVisible();
  await moveChecker(page, 13, 11);
  await captureScreen(page, 'games-backgammon-double');

  await pressButton(page, 'Resign');
  await captureScreen(page, 'games-resign');
  await pressButton(page, 'Keep playing');

  await arrangeGame(gameId, { board: { turnSeat: 1, dice: [6, 6] }, secondsLeft: 90 });
  await expect(page.getByText('No legal move — pass')).toBeVisible();
  await captureScreen(page, 'games-backgammon-pass');

  const lateSides = [buildSide({ 3: 1, 1: 1 }), buildSide({ 6: 3, 5: 2, 3: 4, 1: 1 })];
  await arrangeGame(gameId, {
    board: { sides: lateSides, lastMoves: [], turnSeat: 0, dice: [3, 1] },
  });
  await moveChecker(page, 3, 'off');
  await captureScreen(page, 'games-backgammon-bearing-off');

  await moveChecker(page, 1, 'off');
  await pressButton(page, 'Confirm');
  await expect(page.getByText('You won!')).toBeVisible();
  await captureScreen(page, 'games-backgammon-won');
});

test('penalty shoot-out', async ({ players: [maya, leo] }) => {
  const { page } = maya;
  const gameId = await startGame(maya, leo, 'penaltyShootout', { board: buildKicks('GGSGGS') });
  await openLink(page, `/games/${gameId}`);
  await expect(page.getByText('Kick 4 of 5')).toBeVisible();
  await expect(page.getByText('Pick your spot')).toBeVisible();
  await captureScreen(page, 'games-shootout');

  await pressButton(page, 'Shoot right');
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await captureScreen(page, 'games-shootout-waiting');

  await arrangeGame(gameId, { board: { ...buildKicks('GGSGGSGGGGG'), choices: ['', ''] } });
  await expect(page.getByText('Pick your dive')).toBeVisible();
  await captureScreen(page, 'games-shootout-keeper');

  await pressButton(page, 'Dive left');
  await sendMove(leo, gameId, { direction: 'left' });
  await expect(page.getByText('You won!')).toBeVisible();
  await captureScreen(page, 'games-shootout-won');
});

test('four in a row', async ({ players: [maya, leo] }) => {
  const { page } = maya;
  const board = buildGrid('3324421553');
  const gameId = await startGame(maya, leo, 'fourInARow', {
    board,
    timeoutCounts: [1, 0],
    secondsLeft: 60,
  });
  await openLink(page, `/games/${gameId}`);
  await expect(page.getByText('Tap a column')).toBeVisible();
  await expect(page.getByText(/^You ran out of time/)).toBeHidden();
  await captureScreen(page, 'games-four-in-a-row');

  await pressButton(page, 'How to play');
  await captureScreen(page, 'games-rules');
  await pressButton(page, 'Got it');

  await arrangeGame(gameId, { board: buildGrid('16554434330') });
  await sendMove(leo, gameId, { column: 3 });
  await expect(page.getByText('Leo won')).toBeVisible();
  await captureScreen(page, 'games-four-in-a-row-lost');
});
